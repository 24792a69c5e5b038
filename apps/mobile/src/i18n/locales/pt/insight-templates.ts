import type { Translation } from '../../translation';

export const insightTemplates: Translation['insightTemplates'] = {
  factor:
    'Nos dias {{condition}}, seu humor médio foi {{difference}} ({{withCount}} dias com, {{withoutCount}} sem).',
  next_day:
    'Após os dias {{condition}}, seu humor médio no dia seguinte foi {{difference}} ({{withCount}} dias com, {{withoutCount}} sem).',
  condition: {
    habit: 'em que você cumpriu o hábito “{{name}}”',
    tag: 'com a etiqueta “{{name}}”',
    sleep: 'com pelo menos {{hours}} horas de sono',
    steps: 'com pelo menos {{steps}} passos',
  },
  higher: '{{gap}} mais alto',
  lower: '{{gap}} mais baixo',
  evidence: {
    early: 'Ainda pode ser acaso, então vamos continuar acompanhando.',
    likely: 'Provavelmente não é acaso.',
    strong: 'É muito improvável que seja acaso.',
  },
  moodChange:
    'Naquela semana, seu humor médio foi {{average}}, ou seja, {{difference}} que nas semanas anteriores.',
  habitChange_zero:
    'O hábito “{{name}}” teve uma pausa naquela semana, depois de {{previousCount}} dias na anterior.',
  habitChange_one:
    'Naquela semana, você cumpriu o hábito “{{name}}” em {{count}} dia, contra {{previousCount}} na anterior.',
  habitChange_other:
    'Naquela semana, você cumpriu o hábito “{{name}}” em {{count}} dias, contra {{previousCount}} na anterior.',
  stableWeekday:
    'Até agora, {{weekday}} é o seu dia mais estável, com média de {{average}} em {{dayCount}} registros.',
  bestDay: 'Seu melhor dia foi {{weekday}}: nota {{score}}, para uma média de {{average}}.',
  summary: 'Seu humor médio foi {{average}} de 5 em {{dayCount}} registros.',
  topScore_one: 'Sua nota mais alta foi {{score}}, em {{count}} dia.',
  topScore_other: 'Sua nota mais alta foi {{score}}, em {{count}} dias.',
  sameScore: 'Foi igual todas as vezes.',
  notCausal: 'Isso não quer dizer que o hábito seja a causa.',
  coaching: {
    linked_habit: {
      1: 'Seu humor médio foi {{difference}} nos dias em que você cumpriu o hábito “{{name}}”.',
    },
    gentle_habit: {
      1: 'Os últimos dias parecem ter sido pesados. Manter o hábito “{{name}}” é um pequeno jeito de se cuidar.',
    },
    continue_habit: {
      1: 'Você está em um bom ritmo com o hábito “{{name}}”: {{doneCount}} de {{scheduledCount}} vezes nos últimos sete dias.',
      2: 'O hábito “{{name}}” vai bem: {{doneCount}} de {{scheduledCount}} dias planejados na última semana.',
      3: 'Você manteve o hábito “{{name}}” em {{doneCount}} dos últimos sete dias.',
    },
    plan_habit: {
      1: 'Você marcou o hábito “{{name}}” {{doneCount}} vezes nos últimos sete dias.',
      2: 'Você cumpriu o hábito “{{name}}” {{doneCount}} vezes na última semana, e isso já é uma boa base.',
      3: 'O hábito “{{name}}” fez parte de {{doneCount}} dos seus últimos sete dias.',
    },
    start_habit: {
      1: 'O hábito “{{name}}” está na sua lista.',
      2: 'Aí está uma nova chance para o hábito “{{name}}”.',
      3: 'É um bom dia para o hábito “{{name}}”.',
    },
  },
  tips: {
    habit: {
      1: 'Escolha para ele um horário tranquilo hoje.',
      2: 'Hoje, junte-o a algo que você já faz.',
      3: 'Tire um momento hoje para lembrar por que você o escolheu.',
      4: 'Deixe um bilhete sobre ele em um lugar à vista hoje.',
      5: 'Planeje um pequeno agrado para depois de marcá-lo hoje.',
      6: 'Se precisar de algo para ele hoje, já deixe pronto.',
      7: 'Pense no que pode atrapalhar hoje e em como contornar.',
      8: 'Ao marcá-lo hoje, faça uma pausa e repare em como você se sente.',
      9: 'Coloque um alarme hoje, para não precisar ficar lembrando.',
      10: 'Imagine onde você vai estar hoje quando chegar a hora.',
      11: 'Pense em algo que o deixaria mais agradável hoje.',
    },
    rest: {
      1: 'Os últimos dias parecem ter sido pesados. Reserve hoje dez minutos de calma, sem nada para resolver.',
      2: 'Tem sido uma fase difícil. Mande hoje uma mensagem curta para alguém de confiança.',
      3: 'Depois de dias difíceis, as pequenas coisas contam. Tome hoje algo quente, sem pressa.',
      4: 'Você teve vários dias difíceis. Alguns minutos de luz do dia já são uma boa meta para hoje.',
      5: 'A semana não foi fácil. Hoje, fale com você como falaria com alguém querido.',
    },
    reflect: {
      1: 'Faça uma pausa hoje, respire devagar três vezes e repare em como você se sente.',
      2: 'Saia por cinco minutos hoje e deixe o celular no bolso.',
      3: 'Hoje à noite, escreva uma frase sobre um momento que você quer guardar.',
      4: 'Mande um oi hoje para alguém de quem você não tem notícias há um tempo.',
      5: 'Escolha uma coisinha boa para esperar do dia de hoje.',
    },
    savor: {
      1: 'Você teve uma boa semana. Escolha algo de que gostou e repita hoje.',
      2: 'Os últimos dias foram bons. Anote o que deu certo, para quando você precisar.',
      3: 'Tem sido uma fase boa. Agradeça hoje a alguém que fez parte dela.',
      4: 'Seu humor anda bom. Tire hoje uma foto de algo que faça você sorrir.',
      5: 'Depois de uma boa semana, tire dois minutos hoje para planejar algo bom para a próxima.',
    },
  },
};
