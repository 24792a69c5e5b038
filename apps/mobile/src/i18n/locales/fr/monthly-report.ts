import type { Translation } from '../../translation';

export const monthlyReport: Translation['monthlyReport'] = {
  title: 'Rapport mensuel',
  emptyRowDescription:
    'Aucune humeur notée en {{month}}. Le {{date}}, le prochain rapport sera prêt.',
  rowDescription: 'PDF pour {{month}}, sans le texte du journal',
  loggedDays: 'Jours avec une humeur notée : {{logged}} sur {{total}}',
  noMoods: 'Aucune humeur n’a été notée pour ce mois.',
  calendar: 'Humeur par jour',
  distribution: 'Jours par humeur',
  averages: 'Moyennes quotidiennes',
  change: 'Évolution',
  metric: {
    mood: 'Humeur (de 1 à 5)',
    sleep: 'Sommeil (heures)',
    steps: 'Pas',
  },
  loggedDayCount: 'Jours notés',
  weekdays: 'Moyenne par jour de la semaine',
  tags: 'Étiquettes les plus utilisées',
  habits: 'Habitudes (jours prévus)',
  doneDays: 'Jours accomplis',
  dayRatio: '{{done}} sur {{scheduled}}',
  insights: 'Observations',
  disclaimer:
    'L’humeur et les habitudes sont déclarées par la personne. Ce rapport montre des associations, pas des causes, et n’est pas un diagnostic. Il ne contient aucun texte du journal.',
};
