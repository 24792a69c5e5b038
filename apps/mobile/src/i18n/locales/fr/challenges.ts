import type { Translation } from '../../translation';

export const challenges: Translation['challenges'] = {
  title: 'Défis',
  summary: 'Cinq petits objectifs, à votre rythme',
  activeCount: '{{activeCount}} en cours',
  introduction: 'Votre progression est comptée automatiquement dès le premier jour.',
  name: {
    mood_streak: 'Une semaine d’affilée',
    journal_days: 'Cher journal',
    all_habits: 'Carton plein',
    mood_total: 'Mieux se connaître',
    sleep_days: 'Nuits paisibles',
  },
  goal: {
    mood_streak: 'Notez votre humeur {{target}} jours de suite',
    journal_days: 'Écrivez dans votre journal {{target}} jours au total',
    all_habits: 'Cochez toutes vos habitudes {{target}} jours au total',
    mood_total: 'Notez votre humeur {{target}} jours au total',
    sleep_days: 'Cumulez {{target}} nuits d’au moins 7 heures',
  },
  progress: '{{progress}}/{{target}} jours',
  startedOn: 'Depuis le {{date}}',
  completed: 'Réussi',
  start: 'Commencer',
  restart: 'Recommencer',
  abandon: 'Abandonner',
  actionLabel: '{{action}} : {{name}}',
  abandonTitle: 'Abandonner ce défi ?',
  abandonMessage: 'Vous pourrez le reprendre de zéro quand vous voudrez.',
  keepGoing: 'Continuer',
  celebration: 'Bravo ! Vous avez réussi le défi « {{name}} ».',
  note: {
    needsSleepData:
      'Nécessite des données de sommeil. Vous pouvez connecter Apple Santé dans les réglages.',
    noSleepData:
      'Nécessite des données de sommeil. Apple Santé n’a aucune nuit récente, ou l’accès au sommeil est désactivé.',
    healthUnavailable:
      'Nécessite des données de sommeil, que l’app ne peut pas lire sur cet appareil.',
    needsHabit: 'Ajoutez une habitude pour que les jours comptent.',
  },
};
