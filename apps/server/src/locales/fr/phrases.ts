import type { Phrases } from '../locale';

export const phrases: Phrases = {
  points: { one: '{count} point', other: '{count} points' },
  days: { one: '{count} jour', other: '{count} jours' },
  higher: 'plus haute de {points}',
  lower: 'plus basse de {points}',
  factors: {
    habit: 'l’habitude «\u00a0{name}\u00a0»',
    tag: 'l’étiquette «\u00a0{name}\u00a0»',
    sleep: 'au moins {hours} heures de sommeil',
    steps: 'au moins {steps} pas',
  },
  habit: 'l’habitude «\u00a0{name}\u00a0»',
  sameDayComparison: 'en moyenne {gap} les {daysWith} avec {factor} que les {daysWithout} sans',
  nextDayComparison:
    'en moyenne {gap} au lendemain des {daysWith} avec {factor} qu’au lendemain des {daysWithout} sans',
  weekComparison:
    'en moyenne {gap} cette semaine-là ({average} sur 5) que les semaines précédentes',
  habitComparison: 'en moyenne {gap} les jours avec {factor}',
  habitChange: '{days} cette semaine-là, contre {daysBefore} la semaine précédente',
  habitProgress: '{doneCount} fois sur les {days} prévus de la semaine écoulée',
  stableWeekday: '{weekday} ({average} en moyenne sur {days})',
  bestDay: '{weekday} ({score} sur 5, pour une moyenne de {average})',
  average: '{average} sur 5, pour {days} de suivi',
};
