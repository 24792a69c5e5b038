import type { Translation } from '../../translation';

export const yearInReview: Translation['yearInReview'] = {
  title: 'Retrospectiva do ano',
  year: 'Ano',
  emptyTitle: 'Seu ano começa com um registro',
  emptyMessage: 'Cada dia registrado ganha sua cor aqui.',
  heatmapTitle: 'Dia a dia',
  monthlyTitle: 'Médias mensais',
  quarter: {
    '1': 'primeiro trimestre',
    '2': 'segundo trimestre',
    '3': 'terceiro trimestre',
    '4': 'quarto trimestre',
  },
  growth: {
    higher: 'No {{last}}, seu humor médio foi {{change}} mais alto que no {{first}}.',
    lower: 'No {{last}}, seu humor médio foi {{change}} mais baixo que no {{first}}.',
    none: 'No {{last}}, seu humor foi quase igual ao do {{first}}.',
    unavailable:
      'Para ver a mudança no ano, são necessários dois trimestres com {{minimum}} dias registrados cada.',
  },
  topHabit: {
    title: 'Hábito em destaque',
    summary: 'O hábito mais claramente associado a um humor melhor.',
    none: 'Nos registros deste ano, nenhum hábito está claramente associado a um humor melhor.',
  },
  highlights: 'Destaques',
  bestMonth: 'Melhor mês',
  bestMonthValue: '{{month}} · média de {{average}}',
  checkInStreak: 'Maior sequência de registros',
  habitStreak: 'Maior sequência de um hábito',
  topTags: 'Etiquetas mais usadas',
  days_one: '{{count}} dia',
  days_other: '{{count}} dias',
};
