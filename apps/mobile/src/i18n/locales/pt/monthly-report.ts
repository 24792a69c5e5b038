import type { Translation } from '../../translation';

export const monthlyReport: Translation['monthlyReport'] = {
  title: 'Relatório mensal',
  emptyRowDescription:
    'Não há registros em {{month}}. Em {{date}} fica pronto o próximo relatório.',
  rowDescription: 'PDF de {{month}}, sem o texto do diário',
  loggedDays: 'Humor registrado em {{logged}} de {{total}} dias',
  noMoods: 'Nenhum humor foi registrado neste mês.',
  calendar: 'Humor por dia',
  distribution: 'Dias com cada humor',
  averages: 'Médias diárias',
  change: 'Variação',
  metric: {
    mood: 'Humor (de 1 a 5)',
    sleep: 'Sono (horas)',
    steps: 'Passos',
  },
  loggedDayCount: 'Dias com humor registrado',
  weekdays: 'Média por dia da semana',
  tags: 'Etiquetas mais usadas',
  habits: 'Hábitos nos dias planejados',
  doneDays: 'Dias cumpridos',
  dayRatio: '{{done}} de {{scheduled}}',
  insights: 'Descobertas',
  disclaimer:
    'Humor e hábitos são registrados pela própria pessoa. Este relatório mostra associações, não causas, e não é um diagnóstico. Não contém texto do diário.',
};
