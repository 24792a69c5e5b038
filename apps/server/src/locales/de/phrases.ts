import type { Phrases } from '../locale';

export const phrases: Phrases = {
  points: { other: '{count} Punkte' },
  days: { one: '{count} Tag', other: '{count} Tagen' },
  higher: '{points} höher',
  lower: '{points} niedriger',
  factors: {
    habit: 'der Gewohnheit „{name}“',
    tag: 'dem Stichwort „{name}“',
    sleep: 'mindestens {hours} Stunden Schlaf',
    steps: 'mindestens {steps} Schritten',
  },
  habit: 'die Gewohnheit „{name}“',
  sameDayComparison:
    'an den {daysWith} mit {factor} im Schnitt {gap} als an den {daysWithout} ohne',
  nextDayComparison:
    'an den {daysWith} nach einem Tag mit {factor} im Schnitt {gap} als an den {daysWithout} nach einem Tag ohne',
  weekComparison:
    'in jener Woche mit durchschnittlich {average} von 5 um {gap} als in den Wochen davor',
  habitComparison: 'an Tagen mit {factor} im Schnitt {gap}',
  habitChange: 'in jener Woche an {days} (in der Woche davor an {daysBefore})',
  habitProgress: 'zuletzt an {doneCount} von {days}',
  stableWeekday: '{weekday} (im Schnitt {average} an {days})',
  bestDay: '{weekday} ({score} von 5, bei einem Schnitt von {average})',
  average: '{average} von 5 (erfasst an {days})',
};
