import type { Translation } from '../../translation';

export const insightTemplates: Translation['insightTemplates'] = {
  factor:
    'An Tagen {{condition}} war deine Stimmung im Schnitt {{difference}} ({{withCount}} Tage mit, {{withoutCount}} ohne).',
  next_day:
    'Nach Tagen {{condition}} war deine Stimmung am Folgetag im Schnitt {{difference}} ({{withCount}} Tage mit, {{withoutCount}} ohne).',
  condition: {
    habit: 'mit der Gewohnheit „{{name}}“',
    tag: 'mit dem Stichwort „{{name}}“',
    sleep: 'mit mindestens {{hours}} Stunden Schlaf',
    steps: 'mit mindestens {{steps}} Schritten',
  },
  higher_one: '{{gap}} Punkte höher',
  higher_other: '{{gap}} Punkte höher',
  lower_one: '{{gap}} Punkte niedriger',
  lower_other: '{{gap}} Punkte niedriger',
  evidence: {
    early: 'Das kann noch Zufall sein. Wir behalten es im Blick.',
    likely: 'Das ist wahrscheinlich mehr als Zufall.',
    strong: 'Zufall ist hier sehr unwahrscheinlich.',
  },
  moodChange:
    'Im Wochenschnitt lag deine Stimmung bei {{average}} und damit {{difference}} als in den Wochen davor.',
  habitChange_zero:
    'Mit der Gewohnheit „{{name}}“ hast du eine Woche pausiert, nach {{previousCount}} Tagen in der Vorwoche.',
  habitChange_one:
    'Die Gewohnheit „{{name}}“ hast du an einem Tag erledigt (Vorwoche: {{previousCount}}).',
  habitChange_other:
    'Die Gewohnheit „{{name}}“ hast du an {{count}} Tagen erledigt (Vorwoche: {{previousCount}}).',
  stableWeekday:
    'Bisher war deine Stimmung am {{weekday}} am stabilsten, mit einem Schnitt von {{average}} aus {{dayCount}} Check-ins.',
  bestDay:
    'Dein bester Tag war der {{weekday}}: {{score}} von 5 Punkten, bei einem Schnitt von {{average}}.',
  summary: 'Deine Stimmung lag in {{dayCount}} Check-ins im Schnitt bei {{average}} von 5.',
  topScore_one: 'Deinen höchsten Wert, {{score}} von 5, hattest du an einem Tag.',
  topScore_other: 'Deinen höchsten Wert, {{score}} von 5, hattest du an {{count}} Tagen.',
  sameScore: 'Der Wert war jedes Mal gleich.',
  notCausal: 'Das heißt nicht, dass die Gewohnheit der Grund ist.',
  coaching: {
    linked_habit: {
      1: 'An Tagen mit der Gewohnheit „{{name}}“ war deine Stimmung im Schnitt {{difference}}.',
    },
    gentle_habit: {
      1: 'Die letzten Tage waren wohl schwer. Mit der Gewohnheit „{{name}}“ kannst du dir etwas Gutes tun.',
    },
    continue_habit: {
      1: 'Bei der Gewohnheit „{{name}}“ bist du gut im Rhythmus: {{doneCount}} von {{scheduledCount}} Mal in den letzten sieben Tagen.',
      2: 'Die Gewohnheit „{{name}}“ läuft gut: zuletzt an {{doneCount}} von {{scheduledCount}} geplanten Tagen.',
      3: 'An {{doneCount}} der letzten sieben Tage bist du bei der Gewohnheit „{{name}}“ drangeblieben.',
    },
    plan_habit: {
      1: 'Die Gewohnheit „{{name}}“ hast du in den letzten sieben Tagen {{doneCount}}-mal abgehakt.',
      2: 'Für die Gewohnheit „{{name}}“ hast du dir zuletzt an {{doneCount}} von 7 Tagen Zeit genommen. Darauf lässt sich aufbauen.',
      3: 'An {{doneCount}} der letzten sieben Tage hat es mit der Gewohnheit „{{name}}“ geklappt.',
    },
    start_habit: {
      1: 'Die Gewohnheit „{{name}}“ steht auf deiner Liste.',
      2: 'Eine neue Gelegenheit für die Gewohnheit „{{name}}“.',
      3: 'Ein guter Tag für die Gewohnheit „{{name}}“.',
    },
  },
  tips: {
    habit: {
      1: 'Such dir heute eine Uhrzeit dafür aus, die gut passt.',
      2: 'Verbinde sie heute mit etwas, das du ohnehin tust.',
      3: 'Erinnere dich heute kurz daran, warum du sie dir vorgenommen hast.',
      4: 'Leg dir einen Zettel dazu an eine Stelle, an der du ihn heute siehst.',
      5: 'Gönn dir eine Kleinigkeit, wenn du sie heute abgehakt hast.',
      6: 'Falls du heute etwas dafür brauchst, leg es dir jetzt bereit.',
      7: 'Überleg kurz, was heute dazwischenkommen könnte und was du dann tust.',
      8: 'Halte heute beim Abhaken kurz inne und spür nach, wie es dir geht.',
      9: 'Stell dir heute einen Wecker dafür, dann musst du nicht daran denken.',
      10: 'Stell dir kurz vor, wo du heute sein wirst, wenn es so weit ist.',
      11: 'Überleg dir, was sie heute etwas angenehmer machen würde.',
    },
    rest: {
      1: 'Die letzten Tage waren wohl schwer. Nimm dir heute zehn ruhige Minuten, in denen du nichts musst.',
      2: 'Das war eine harte Zeit. Schreib heute kurz einem Menschen, dem du vertraust.',
      3: 'Nach schweren Tagen zählen die kleinen Dinge. Trink heute in Ruhe etwas Warmes.',
      4: 'Zuletzt gab es einige schwere Tage. Ein paar Minuten Tageslicht sind heute ein gutes Ziel.',
      5: 'Die Woche war nicht leicht. Sprich heute mit dir wie mit einem Menschen, den du gernhast.',
    },
    reflect: {
      1: 'Halte heute einmal inne, atme dreimal langsam durch und spür nach, wie es dir geht.',
      2: 'Geh heute fünf Minuten vor die Tür und lass das Handy in der Tasche.',
      3: 'Schreib heute Abend einen Satz über einen Moment, den du festhalten möchtest.',
      4: 'Melde dich heute bei jemandem, von dem du länger nichts gehört hast.',
      5: 'Such dir eine Kleinigkeit aus, auf die du dich heute freuen kannst.',
    },
    savor: {
      1: 'Du hattest eine gute Woche. Nimm dir heute noch einmal Zeit für etwas, das dir Freude gemacht hat.',
      2: 'Die letzten Tage waren offenbar gut. Schreib auf, was schön war, für Tage, an denen du es brauchst.',
      3: 'Das war eine gute Zeit. Bedank dich heute bei jemandem, der dabei war.',
      4: 'Deine Stimmung war zuletzt gut. Fotografier heute etwas, das dich lächeln lässt.',
      5: 'Nimm dir nach der guten Woche heute zwei Minuten und plane etwas Schönes für die nächste.',
    },
  },
};
