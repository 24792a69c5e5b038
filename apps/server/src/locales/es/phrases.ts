import type { Phrases } from '../locale';

export const phrases: Phrases = {
  points: { other: '{count} puntos' },
  days: { one: '{count} día', other: '{count} días' },
  higher: '{points} más alto',
  lower: '{points} más bajo',
  factors: {
    habit: 'el hábito «{name}»',
    tag: 'la etiqueta «{name}»',
    sleep: 'al menos {hours} horas de sueño',
    steps: 'al menos {steps} pasos',
  },
  habit: 'el hábito «{name}»',
  sameDayComparison:
    'en promedio {gap} en los {daysWith} con {factor} que en los otros {daysWithout}',
  nextDayComparison:
    'en promedio {gap} en los {daysWith} que siguieron a un día con {factor} que en los otros {daysWithout}',
  weekComparison: 'en promedio {gap} esa semana ({average} de 5) que en las anteriores',
  habitComparison: 'en promedio {gap} en los días con {factor}',
  habitChange: '{days} esa semana, frente a {daysBefore} la semana anterior',
  habitProgress: 'en {doneCount} de los {days} previstos en la última semana',
  stableWeekday: '{weekday} (un promedio de {average} en {days})',
  bestDay: '{weekday} ({score} de 5, frente a un promedio de {average})',
  average: '{average} sobre 5 en {days}',
};
