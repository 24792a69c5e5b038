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
  higher_one: '{{gap}} ponto mais alto',
  higher_other: '{{gap}} pontos mais alto',
  lower_one: '{{gap}} ponto mais baixo',
  lower_other: '{{gap}} pontos mais baixo',
  evidence: {
    early: 'Ainda pode ser coincidência, então vamos continuar acompanhando.',
    likely: 'Provavelmente não é coincidência.',
    strong: 'É muito improvável que seja coincidência.',
  },
  moodChange:
    'Naquela semana, seu humor médio foi {{average}}, ou seja, {{difference}} que nas semanas anteriores.',
  habitChange_zero:
    'Naquela semana, você deu uma pausa no hábito “{{name}}”, depois de cumpri-lo em {{previousCount}} dias na anterior.',
  habitChange_one:
    'Naquela semana, você cumpriu o hábito “{{name}}” uma vez, contra {{previousCount}} na anterior.',
  habitChange_other:
    'Naquela semana, você cumpriu o hábito “{{name}}” {{count}} vezes, contra {{previousCount}} na anterior.',
  stableWeekday:
    'Até agora, seu dia mais estável é {{weekday}}, com média de {{average}} em {{dayCount}} registros.',
  bestDay: 'Seu melhor dia foi {{weekday}}, com nota {{score}}. A média foi {{average}}.',
  summary: 'Em {{dayCount}} registros, seu humor médio foi {{average}} de 5.',
  topScore_one: 'Sua nota mais alta foi {{score}} e apareceu uma vez.',
  topScore_other: 'Sua nota mais alta foi {{score}} e apareceu {{count}} vezes.',
  sameScore: 'A nota foi sempre a mesma.',
  notCausal: 'Isso não quer dizer que o hábito seja a causa.',
  coaching: {
    linked_habit: {
      1: 'Seu humor médio foi {{difference}} nos dias em que você cumpriu o hábito “{{name}}”.',
    },
    gentle_habit: {
      1: 'Os últimos dias parecem ter sido pesados. Manter o hábito “{{name}}” é um jeito simples de se cuidar.',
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
      2: 'Você tem uma nova chance de cumprir o hábito “{{name}}”.',
      3: 'É um bom dia para o hábito “{{name}}”.',
    },
  },
  tips: {
    habit: {
      1: 'Escolha um horário tranquilo para isso hoje.',
      2: 'Hoje, tente encaixar esse hábito em algo que você já faz.',
      3: 'Tire um momento hoje para lembrar por que você o escolheu.',
      4: 'Hoje, deixe um bilhete em um lugar visível para se lembrar.',
      5: 'Planeje um pequeno agrado para depois de marcá-lo hoje.',
      6: 'Se precisar de algo para ele hoje, já deixe pronto.',
      7: 'Pense no que pode atrapalhar hoje e em como contornar.',
      8: 'Ao marcá-lo hoje, faça uma pausa e repare em como você se sente.',
      9: 'Coloque um alarme hoje, para não precisar ficar lembrando.',
      10: 'Imagine onde você vai estar hoje quando chegar a hora.',
      11: 'Pense em um jeito de tornar esse momento mais agradável hoje.',
    },
    rest: {
      1: 'Os últimos dias parecem ter sido pesados. Reserve hoje dez minutos de calma, sem nada para resolver.',
      2: 'Tem sido uma fase difícil. Mande hoje uma mensagem curta para alguém de confiança.',
      3: 'Depois de dias difíceis, as pequenas coisas contam. Tome hoje algo quente, sem pressa.',
      4: 'Você teve vários dias difíceis. Alguns minutos de luz do dia já são uma boa meta para hoje.',
      5: 'A semana não foi fácil. Hoje, trate-se com o carinho que você teria com uma pessoa querida.',
    },
    reflect: {
      1: 'Faça uma pausa hoje, respire devagar três vezes e repare em como você se sente.',
      2: 'Saia por cinco minutos hoje e deixe o celular no bolso.',
      3: 'Hoje à noite, escreva uma frase sobre um momento que você quer guardar.',
      4: 'Mande um oi hoje para alguém de quem você não tem notícias há um tempo.',
      5: 'Planeje uma coisinha boa para hoje.',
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
