import type { Translation } from '../../translation';

export const monthlyReport: Translation['monthlyReport'] = {
  title: 'Rapport mensuel',
  rowDescription: 'PDF pour {{month}}, sans le texte du journal',
  loggedDays: 'Jours avec une humeur notée : {{logged}} sur {{total}}',
  noMoods: 'Aucune humeur n’a été notée ce mois-ci.',
  calendar: 'Humeur par jour',
  distribution: 'Jours par humeur',
  averages: 'Moyennes quotidiennes',
  change: 'Évolution',
  metric: {
    mood: 'Humeur (de 1 à 5)',
    sleep: 'Sommeil (heures)',
    steps: 'Pas',
  },
  loggedDayCount: 'Jours avec une humeur',
  weekdays: 'Moyenne par jour de la semaine',
  tags: 'Étiquettes les plus utilisées',
  habits: 'Habitudes les jours prévus',
  doneDays: 'Jours réalisés',
  dayRatio: '{{done}} sur {{scheduled}}',
  insights: 'Observations',
  disclaimer:
    'L’humeur et les habitudes sont déclarées par la personne. Ce rapport montre des associations, pas des causes, et n’est pas un diagnostic. Il ne contient aucun texte du journal.',
};
