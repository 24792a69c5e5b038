import type { Translation } from '../../translation';

export const monthlyReport: Translation['monthlyReport'] = {
  title: 'Monatsbericht',
  emptyRowDescription: 'Keine Check-ins im {{month}}. Ab {{date}} gibt es den nächsten Bericht.',
  rowDescription: 'PDF für {{month}}, ohne Tagebuchtext',
  loggedDays: 'Stimmung an {{logged}} von {{total}} Tagen eingetragen',
  noMoods: 'In diesem Monat wurde keine Stimmung eingetragen.',
  calendar: 'Stimmung pro Tag',
  distribution: 'Tage je Stimmung',
  averages: 'Tagesdurchschnitt',
  change: 'Veränderung',
  metric: {
    mood: 'Stimmung (1 bis 5)',
    sleep: 'Schlaf (Stunden)',
    steps: 'Schritte',
  },
  loggedDayCount: 'Tage mit Check-in',
  weekdays: 'Durchschnitt je Wochentag',
  tags: 'Häufigste Stichwörter',
  habits: 'Gewohnheiten an geplanten Tagen',
  doneDays: 'Erledigt',
  dayRatio: '{{done}} von {{scheduled}}',
  insights: 'Erkenntnisse',
  disclaimer:
    'Stimmung und Gewohnheiten sind Selbstauskünfte. Der Bericht zeigt Zusammenhänge, keine Ursachen, und ist keine Diagnose. Er enthält keinen Tagebuchtext.',
};
