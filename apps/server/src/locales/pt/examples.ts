import type { Examples } from '../locale';

export const examples: Examples = {
  comparison: [
    'Nos seus registros, seu humor ficou {comparison}.',
    'Seus registros mostram que seu humor esteve {comparison}.',
    'Pelo que você anotou, seu humor ficou {comparison}.',
  ],
  habitCount: [
    'Você marcou {habit} em {days}.',
    'Seus registros mostram que você cumpriu {habit} em {days}.',
    'Pelas suas anotações, você concluiu {habit} em {days}.',
  ],
  stableWeekday: [
    'Até agora, o dia em que seu humor menos variou foi {weekday}.',
    'Por enquanto, seu dia de humor mais estável foi {weekday}.',
    'Até aqui, o dia em que seu humor ficou mais constante foi {weekday}.',
  ],
  bestDay: [
    'O dia em que seu humor esteve mais alto foi {weekday}.',
    'Nos seus registros, o dia de humor mais alto foi {weekday}.',
    'Pelo que você anotou, seu dia de humor mais alto foi {weekday}.',
  ],
  summary: [
    'Seu humor teve média de {average}.',
    'Nos seus registros, seu humor médio foi de {average}.',
    'Pelo que você anotou, a média do seu humor foi de {average}.',
  ],
  earlyEvidence: [
    'Pode ser acaso, então vamos continuar observando.',
    'Isso ainda pode ser coincidência.',
    'É cedo para falar em padrão.',
  ],
  likelyEvidence: [
    'Provavelmente é um padrão real.',
    'Parece que um padrão está se formando.',
    'É provável que exista uma relação.',
  ],
  strongEvidence: [
    'Esse padrão se manteve ao longo do tempo.',
    'A relação tem sido constante nos seus registros.',
    'O padrão se repetiu com o passar do tempo.',
  ],
  weekQuestion: [
    'O que foi diferente naquela semana?',
    'O que chama sua atenção ao pensar naquela semana?',
    'Do que você se lembra daqueles dias?',
  ],
  moreData: [
    'Cada registro completa o quadro.',
    'Vamos ver como isso evolui.',
    'O quadro vai ganhando forma a cada registro.',
  ],
  habitDue: [
    'Sua lista de hoje inclui {habit}.',
    'Hoje você tem {habit} na sua lista.',
    'No seu plano de hoje está {habit}.',
  ],
  lowDays: [
    'Parece que os últimos dias foram difíceis.',
    'Talvez os últimos dias tenham sido pesados.',
    'Pelo jeito, estes dias têm sido duros.',
  ],
  goodDays: [
    'Parece que os últimos dias foram bons.',
    'Pelo jeito, você tem se sentido bem.',
    'Os últimos dias parecem ter corrido bem.',
  ],
  keepGoing: [
    'Continue assim hoje.',
    'Hoje você pode manter esse ritmo.',
    'Tente reservar um momento para isso hoje também.',
  ],
  pickTime: [
    'Tente marcar um horário para isso hoje.',
    'Escolha hoje um momento tranquilo para isso.',
    'Veja onde isso se encaixa no seu dia hoje.',
  ],
  linkRoutine: [
    'Tente ligar esse hábito a algo que você já faz.',
    'Você pode combinar isso com uma parte da sua rotina.',
    'Experimente associar isso a um momento comum do seu dia.',
  ],
  easyMoment: [
    'Seja gentil com você e encontre hoje um momento tranquilo para {habit}.',
    'Vá com calma e escolha um momento leve para {habit}.',
    'Respeite seu tempo e reserve hoje um momento para {habit}.',
  ],
  takeBreak: [
    'Faça uma pequena pausa hoje.',
    'Hoje você pode conversar com alguém de confiança.',
    'Procure hoje um momento tranquilo para descansar.',
  ],
  pause: [
    'Faça uma breve pausa hoje.',
    'Reserve hoje um momento de calma.',
    'Tire hoje um tempinho para você.',
  ],
  notice: [
    'Perceba como você está se sentindo.',
    'Observe o que chama sua atenção ao redor.',
    'Repare em um detalhe de que você gosta.',
  ],
  repeatActivity: [
    'Reserve hoje um tempo para algo de que você gostou.',
    'Tente repetir hoje algo que você curtiu.',
    'Escolha algo de que você gostou e faça de novo hoje.',
  ],
  invitation: ['Escreva com calma.', 'Poucas palavras bastam.', 'Pense no seu dia.'],
  lowQuestion: [
    'O que foi mais difícil hoje?',
    'O que traria um pouco de conforto para você agora?',
    'O que você diria a alguém querido depois de um dia como o seu?',
  ],
  neutralQuestion: [
    'O que chamou sua atenção hoje?',
    'Qual momento de hoje ainda está na sua cabeça?',
    'O que você percebeu sobre si hoje?',
  ],
  highQuestion: [
    'O que fez você sorrir hoje?',
    'Qual momento de hoje você gostaria de guardar?',
    'Pelo que você sente gratidão hoje?',
  ],
  tasksQuestion: [
    'Qual tarefa mais ocupou sua atenção hoje?',
    'Como você se sentiu com suas tarefas hoje?',
    'O que você aprendeu com suas tarefas hoje?',
  ],
  peopleQuestion: [
    'Em quem você pensou hoje, e por quê?',
    'O que você gostaria de contar a alguém sobre o seu dia?',
    'O que você esperava hoje das pessoas da sua vida?',
  ],
  leisureQuestion: [
    'Como você se sentiu no seu tempo livre hoje?',
    'Qual atividade de hoje ficou na sua memória?',
    'O que você fez hoje só para você?',
  ],
  energyQuestion: [
    'Como sua energia mudou ao longo do dia?',
    'O que seu corpo está pedindo agora?',
    'Que tipo de descanso faria bem para você hoje?',
  ],
  tensionQuestion: [
    'O que pesou na sua cabeça hoje?',
    'O que ajudaria você a sentir um pouco de calma agora?',
    'O que você gostaria de deixar para trás hoje?',
  ],
};
