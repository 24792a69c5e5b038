import type { Translation } from '../../translation';

export const insights: Translation['insights'] = {
  checkIn: 'Heutige Stimmung eintragen',
  progress: {
    title: '{{logged}}/{{total}} Tage eingetragen',
    remaining_one: 'Noch {{count}} Tag mit Check-in bis zu deiner ersten Erkenntnis.',
    remaining_other:
      'Noch {{count}} Tage mit Check-in bis zu deiner ersten Erkenntnis. Pausen dazwischen sind in Ordnung.',
  },
  heatmapTitle: 'Letzte 28 Tage',
  calendar: 'Kalender',
  noCheckIns: 'Keine Check-ins',
  scoreSummary_one: '{{count}} Tag eingetragen, Stimmung {{average}}',
  scoreSummary_other: '{{count}} Tage eingetragen, Stimmung im Schnitt {{average}}',
  daysWith_one: '{{count}} Tag mit',
  daysWith_other: '{{count}} Tage mit',
  daysWithout_one: '{{count}} Tag ohne',
  daysWithout_other: '{{count}} Tage ohne',
  factor: {
    sleep: 'Ab 7 Stunden Schlaf',
    steps: 'Ab 8.000 Schritten',
  },
  evidence: {
    early: 'Vielleicht Zufall',
    likely: 'Wahrscheinliches Muster',
    strong: 'Deutliches Muster',
  },
  evidenceMeaning: {
    early:
      'Das zeigen deine bisherigen Check-ins, ein verlässliches Muster ist es aber nicht. Zufall, der Wochentag oder eine langsame Veränderung deiner Stimmung könnten dahinterstecken. Wir behalten es im Blick.',
    likely:
      'Reiner Zufall ist das eher nicht. Das Muster zeigt sich in Check-ins aus mindestens drei Wochen, auch wenn man Wochenenden und langsame Veränderungen deiner Stimmung berücksichtigt. Mit mehr Einträgen kann es noch verschwinden.',
    strong:
      'Reiner Zufall ist sehr unwahrscheinlich. Das Muster zeigt sich in Check-ins aus mindestens sechs Wochen, auch wenn man Wochenenden und langsame Veränderungen deiner Stimmung berücksichtigt.',
  },
  patterns: {
    title: 'Was mit deiner Stimmung einhergeht',
    summary: 'Deine Stimmung an Tagen, auf die es zutrifft, im Vergleich zu den übrigen.',
    empty:
      'Noch gibt es nichts zu vergleichen. Hake Gewohnheiten ab und wähle Stichwörter zu deinem Tag, dann erscheinen hier Muster.',
    dayCounts: '{{withCount}} Tage mit, {{withoutCount}} ohne',
    nextDay: 'Folgetag {{gap}} · {{evidence}}',
    showAll: 'Alle anzeigen',
    showFewer: 'Weniger anzeigen',
    noDifference: 'Bisher kein Unterschied',
  },
  unqualified: {
    missing: 'Für einen Vergleich noch nötig: {{days}}',
    footnote:
      'Ein Vergleich braucht {{minimum}} eingetragene Tage mit einer Gewohnheit und {{minimum}} ohne. Auslassen musst du dafür nichts.',
  },
  weekdays: {
    title: 'Stimmung nach Wochentag',
    mostStable: 'Am {{weekday}} ist deine Stimmung am stabilsten.',
    mostStableSoFar: 'Bisher war deine Stimmung am {{weekday}} am stabilsten.',
    noneStable: 'Noch sticht kein Tag als der stabilste heraus.',
  },
  trend: {
    title: 'Stimmungsverlauf',
    summary: 'Dein {{days}}-Tage-Schnitt lag anfangs bei {{first}} und zuletzt bei {{last}}.',
  },
  detail: {
    title: 'Muster',
    unavailable: 'Zu wenige Tage',
    sameDay: {
      title: 'Am selben Tag',
      higher: 'An diesen Tagen lag deine Stimmung im Schnitt um {{gap}} höher.',
      lower: 'An diesen Tagen lag deine Stimmung im Schnitt um {{gap}} niedriger.',
      none: 'Deine Stimmung war mit und ohne etwa gleich.',
    },
    nextDay: {
      title: 'Am Tag danach',
      higher: 'Einen Tag später lag deine Stimmung im Schnitt um {{gap}} höher.',
      lower: 'Einen Tag später lag deine Stimmung im Schnitt um {{gap}} niedriger.',
      none: 'Bisher zeigt sich kein verlässlicher Zusammenhang mit der Stimmung am Folgetag.',
    },
    footnote:
      'Grundlage sind deine Check-ins vom {{start}} bis zum {{end}} auf einer Skala von 1 bis 5. Die Zahlen sind gerundet. Ein Muster zeigt, was zusammen auftritt, nicht die Ursache.',
  },
  day: {
    edit: 'Diesen Tag bearbeiten',
    checkIn: 'Diesen Tag eintragen',
    habitDone: '{{name}}: erledigt',
    habitNotDone: '{{name}}: nicht erledigt',
    journal: 'Tagebuch',
    noJournalEntry: 'Kein Eintrag an diesem Tag.',
    editJournalEntry: 'Eintrag bearbeiten',
  },
};
