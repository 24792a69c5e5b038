import type { Translation } from '../../translation';

export const insights: Translation['insights'] = {
  checkIn: 'Registrar o humor de hoje',
  progress: {
    title: '{{logged}}/{{total}} dias registrados',
    remaining_one: 'Registre mais {{count}} dia para ver sua primeira descoberta.',
    remaining_other:
      'Registre mais {{count}} dias para ver sua primeira descoberta. Não precisam ser seguidos.',
  },
  heatmapTitle: 'Últimos 28 dias',
  calendar: 'Calendário',
  noCheckIns: 'Sem registros',
  scoreSummary_one: '{{count}} dia registrado, humor de {{average}}',
  scoreSummary_other: '{{count}} dias registrados, humor médio de {{average}}',
  daysWith_one: '{{count}} dia com',
  daysWith_other: '{{count}} dias com',
  daysWithout_one: '{{count}} dia sem',
  daysWithout_other: '{{count}} dias sem',
  factor: {
    sleep: '7 horas de sono ou mais',
    steps: '8.000 passos ou mais',
  },
  evidence: {
    early: 'Pode ser coincidência',
    likely: 'Padrão provável',
    strong: 'Padrão claro',
  },
  evidenceMeaning: {
    early:
      'É o que seus registros mostram até agora, mas não é um padrão confiável. O acaso, o dia da semana ou uma mudança gradual no seu humor podem explicar isso. Vamos continuar acompanhando.',
    likely:
      'É pouco provável que seja só coincidência. O padrão se mantém em pelo menos três semanas de registros, mesmo considerando os fins de semana e as mudanças graduais no seu humor. Ele ainda pode sumir com mais registros.',
    strong:
      'É muito improvável que seja só coincidência. O padrão se mantém em pelo menos seis semanas de registros, mesmo considerando os fins de semana e as mudanças graduais no seu humor.',
  },
  patterns: {
    title: 'O que tem a ver com seu humor',
    summary: 'Seu humor nos dias com cada item, comparado aos dias sem ele.',
    empty:
      'Ainda não há o que comparar. Marque seus hábitos e use etiquetas para o que fez, e os padrões vão aparecer aqui.',
    dayCounts: '{{withCount}} dias com, {{withoutCount}} sem',
    nextDay: 'No dia seguinte {{gap}} · {{evidence}}',
    showAll: 'Mostrar tudo',
    showFewer: 'Mostrar menos',
    noDifference: 'Sem diferença até agora',
  },
  unqualified: {
    missing: 'O que falta para comparar: {{days}}',
    footnote:
      'Para comparar, são necessários {{minimum}} dias registrados com o hábito e {{minimum}} sem ele. Você não precisa pular nenhum hábito por isso.',
  },
  weekdays: {
    title: 'Humor por dia da semana',
    mostStable: 'Seu dia mais estável é {{weekday}}.',
    mostStableSoFar: 'Até agora, seu dia mais estável foi {{weekday}}.',
    noneStable: 'Nenhum dia se destaca ainda como o mais estável.',
  },
  trend: {
    title: 'Evolução do humor',
    summary: 'Sua média de {{days}} dias começou em {{first}}. A mais recente é {{last}}.',
  },
  detail: {
    title: 'Padrão',
    unavailable: 'Não há dias suficientes',
    sameDay: {
      title: 'No mesmo dia',
      higher: 'Nesses dias, seu humor médio foi {{gap}} mais alto.',
      lower: 'Nesses dias, seu humor médio foi {{gap}} mais baixo.',
      none: 'Seu humor foi quase igual nos dois casos.',
    },
    nextDay: {
      title: 'No dia seguinte',
      higher: 'Um dia depois, seu humor médio foi {{gap}} mais alto.',
      lower: 'Um dia depois, seu humor médio foi {{gap}} mais baixo.',
      none: 'Por enquanto, não há relação confiável com o humor do dia seguinte.',
    },
    footnote:
      'Com base nos seus registros de {{start}} a {{end}}, em uma escala de 1 a 5. Os números são arredondados. Um padrão mostra o que acontece junto, não qual é a causa.',
  },
  day: {
    edit: 'Editar este dia',
    checkIn: 'Registrar este dia',
    habitDone: '{{name}}: feito',
    habitNotDone: '{{name}}: não feito',
    journal: 'Diário',
    noJournalEntry: 'Nenhuma anotação neste dia.',
    editJournalEntry: 'Editar anotação',
  },
};
