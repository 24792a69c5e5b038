import type { Phrases } from '../locale';

export const phrases: Phrases = {
  points: { one: '{count} ponto', other: '{count} pontos' },
  days: { one: '{count} dia', other: '{count} dias' },
  higher: '{points} mais alto',
  lower: '{points} mais baixo',
  factors: {
    habit: 'o hábito “{name}”',
    tag: 'a etiqueta “{name}”',
    sleep: 'pelo menos {hours} horas de sono',
    steps: 'pelo menos {steps} passos',
  },
  habit: 'o hábito “{name}”',
  sameDayComparison: 'em média {gap} nos {daysWith} com {factor} do que nos outros {daysWithout}',
  nextDayComparison:
    'em média {gap} nos {daysWith} que vieram depois de um dia com {factor} do que nos outros {daysWithout}',
  weekComparison: 'em média {gap} naquela semana ({average} de 5) do que nas anteriores',
  habitComparison: 'em média {gap} nos dias com {factor}',
  habitChange: '{days} naquela semana, contra {daysBefore} na semana anterior',
  habitProgress: '{doneCount} dos {days} previstos na última semana',
  stableWeekday: '{weekday} (média de {average} em {days})',
  bestDay: '{weekday} ({score} de 5, para uma média de {average})',
  average: '{average} de 5 em {days}',
};
