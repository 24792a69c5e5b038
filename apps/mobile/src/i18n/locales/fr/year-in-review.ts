import type { Translation } from '../../translation';

export const yearInReview: Translation['yearInReview'] = {
  title: 'Bilan de l’année',
  year: 'Année',
  emptyTitle: 'Votre année commence par une humeur notée',
  emptyMessage: 'Chaque jour noté ajoute ici sa couleur.',
  heatmapTitle: 'Jour après jour',
  monthlyTitle: 'Moyennes mensuelles',
  quarter: {
    '1': 'premier trimestre',
    '2': 'deuxième trimestre',
    '3': 'troisième trimestre',
    '4': 'quatrième trimestre',
  },
  growth: {
    higher: 'Au {{last}}, votre humeur moyenne était plus haute de {{change}} qu’au {{first}}.',
    lower: 'Au {{last}}, votre humeur moyenne était plus basse de {{change}} qu’au {{first}}.',
    none: 'Au {{last}}, votre humeur était à peu près la même qu’au {{first}}.',
    unavailable:
      'Pour voir l’évolution sur l’année, il faut deux trimestres comptant chacun {{minimum}} jours notés.',
  },
  topHabit: {
    title: 'Habitude phare',
    summary: 'L’habitude la plus nettement associée à une meilleure humeur.',
    none: 'Sur cette année, aucune habitude n’est nettement associée à une meilleure humeur.',
  },
  highlights: 'Temps forts',
  bestMonth: 'Meilleur mois',
  bestMonthValue: '{{month}} · moyenne de {{average}}',
  checkInStreak: 'Plus longue série d’humeurs notées',
  habitStreak: 'Plus longue série d’une habitude',
  topTags: 'Étiquettes les plus utilisées',
  days_one: '{{count}} jour',
  days_other: '{{count}} jours',
};
