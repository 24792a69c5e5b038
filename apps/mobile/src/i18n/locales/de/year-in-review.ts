import type { Translation } from '../../translation';

export const yearInReview: Translation['yearInReview'] = {
  title: 'Jahresrückblick',
  year: 'Jahr',
  emptyTitle: 'Dein Jahr beginnt mit einem Check-in',
  emptyMessage: 'Jeder eingetragene Tag erscheint hier in seiner Farbe.',
  heatmapTitle: 'Tag für Tag',
  monthlyTitle: 'Monatsdurchschnitt',
  quarter: {
    '1': 'ersten Quartal',
    '2': 'zweiten Quartal',
    '3': 'dritten Quartal',
    '4': 'vierten Quartal',
  },
  growth: {
    higher: 'Im {{last}} lag deine Stimmung im Schnitt um {{change}} höher als im {{first}}.',
    lower: 'Im {{last}} lag deine Stimmung im Schnitt um {{change}} niedriger als im {{first}}.',
    none: 'Im {{last}} war deine Stimmung etwa so wie im {{first}}.',
    unavailable:
      'Für die Entwicklung im Jahr braucht es zwei Quartale mit je {{minimum}} eingetragenen Tagen.',
  },
  topHabit: {
    title: 'Top-Gewohnheit',
    summary: 'Die Gewohnheit, die am deutlichsten mit besserer Stimmung einherging.',
    none: 'In diesem Jahr ging keine Gewohnheit deutlich mit besserer Stimmung einher.',
  },
  highlights: 'Höhepunkte',
  bestMonth: 'Bester Monat',
  bestMonthValue: '{{month}} · im Schnitt {{average}}',
  checkInStreak: 'Längste Check-in-Serie',
  habitStreak: 'Längste Serie einer Gewohnheit',
  topTags: 'Häufigste Stichwörter',
  days_one: '{{count}} Tag',
  days_other: '{{count}} Tage',
};
