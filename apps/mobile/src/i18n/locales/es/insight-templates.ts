import type { Translation } from '../../translation';

export const insightTemplates: Translation['insightTemplates'] = {
  factor:
    'Los días {{condition}}, tu ánimo medio fue {{difference}} ({{withCount}} días frente a los otros {{withoutCount}}).',
  next_day:
    'Tras los días {{condition}}, tu ánimo medio al día siguiente fue {{difference}} ({{withCount}} días frente a los otros {{withoutCount}}).',
  condition: {
    habit: 'en que cumpliste el hábito «{{name}}»',
    tag: 'con la etiqueta «{{name}}»',
    sleep: 'con al menos {{hours}} horas de sueño',
    steps: 'con al menos {{steps}} pasos',
  },
  higher_one: '{{gap}} puntos más alto',
  higher_other: '{{gap}} puntos más alto',
  lower_one: '{{gap}} puntos más bajo',
  lower_other: '{{gap}} puntos más bajo',
  evidence: {
    early: 'Aún podría ser casualidad, así que seguiremos observando.',
    likely: 'Probablemente no sea casualidad.',
    strong: 'Es muy poco probable que sea casualidad.',
  },
  moodChange:
    'Esa semana, tu ánimo medio fue de {{average}}, es decir, {{difference}} que en las semanas anteriores.',
  habitChange_zero:
    'Esa semana hiciste una pausa con el hábito «{{name}}», tras cumplirlo {{previousCount}} días la anterior.',
  habitChange_one:
    'Esa semana cumpliste el hábito «{{name}}» un día, frente a {{previousCount}} la semana anterior.',
  habitChange_other:
    'Esa semana cumpliste el hábito «{{name}}» {{count}} días, frente a {{previousCount}} la semana anterior.',
  stableWeekday:
    'Hasta ahora, el {{weekday}} es tu día más estable, con una media de {{average}} en {{dayCount}} registros.',
  bestDay: 'Tu mejor día fue el {{weekday}}: un {{score}}, frente a una media de {{average}}.',
  summary: 'Tu ánimo medio fue de {{average}} sobre 5 en {{dayCount}} registros.',
  topScore_one: 'Tu puntuación más alta fue un {{score}}, y la registraste un día.',
  topScore_other: 'Tu puntuación más alta fue un {{score}}, y la registraste {{count}} días.',
  sameScore: 'La puntuación fue siempre la misma.',
  notCausal: 'Eso no significa que el hábito sea la causa.',
  coaching: {
    linked_habit: {
      1: 'Tu ánimo medio ha sido {{difference}} los días en que cumpliste el hábito «{{name}}».',
    },
    gentle_habit: {
      1: 'Parece que han sido días difíciles. Mantener el hábito «{{name}}» es una pequeña forma de cuidarte.',
    },
    continue_habit: {
      1: 'Llevas buen ritmo con el hábito «{{name}}»: {{doneCount}} de {{scheduledCount}} veces en los últimos siete días.',
      2: 'El hábito «{{name}}» va bien: {{doneCount}} de {{scheduledCount}} días previstos en la última semana.',
      3: 'Mantuviste el hábito «{{name}}» en {{doneCount}} de los últimos siete días.',
    },
    plan_habit: {
      1: 'Marcaste el hábito «{{name}}» {{doneCount}} veces en los últimos siete días.',
      2: 'Cumpliste el hábito «{{name}}» {{doneCount}} veces en la última semana. Es un buen punto de partida.',
      3: 'El hábito «{{name}}» formó parte de {{doneCount}} de tus últimos siete días.',
    },
    start_habit: {
      1: 'El hábito «{{name}}» está en tu lista.',
      2: 'Tienes una nueva oportunidad para el hábito «{{name}}».',
      3: 'Es un buen día para el hábito «{{name}}».',
    },
  },
  tips: {
    habit: {
      1: 'Resérvale hoy un momento que te venga bien.',
      2: 'Únelo hoy a algo que ya haces.',
      3: 'Tómate hoy un momento para recordar por qué lo elegiste.',
      4: 'Déjate una nota donde vayas a verla hoy.',
      5: 'Piensa en un pequeño premio para cuando lo marques hoy.',
      6: 'Si hoy necesitas algo para cumplirlo, déjalo listo ahora.',
      7: 'Piensa qué podría complicarlo hoy y cómo lo resolverías.',
      8: 'Cuando lo marques hoy, haz una pausa y fíjate en cómo te sientes.',
      9: 'Ponte hoy una alarma y no tendrás que estar pendiente.',
      10: 'Imagina dónde estarás hoy cuando llegue el momento.',
      11: 'Piensa en algo que hoy lo haría más agradable.',
    },
    rest: {
      1: 'Parece que han sido días difíciles. Regálate hoy diez minutos de calma, sin nada que hacer.',
      2: 'Ha sido una etapa dura. Escríbele hoy unas líneas a alguien de confianza.',
      3: 'Tras unos días de ánimo bajo, lo pequeño cuenta. Tómate hoy algo caliente, sin prisa.',
      4: 'Has tenido varios días de ánimo bajo. Unos minutos de luz natural ya son una buena meta para hoy.',
      5: 'La semana no ha sido fácil. Háblate hoy como le hablarías a alguien a quien quieres.',
    },
    reflect: {
      1: 'Haz hoy una pausa, respira despacio tres veces y fíjate en cómo te sientes.',
      2: 'Sal hoy cinco minutos y deja el teléfono en el bolsillo.',
      3: 'Esta noche, escribe una frase sobre un momento que quieras recordar.',
      4: 'Saluda hoy a alguien de quien hace tiempo que no sabes nada.',
      5: 'Elige para hoy un pequeño plan que te haga ilusión.',
    },
    savor: {
      1: 'Has tenido una buena semana. Elige algo que disfrutaste y repítelo hoy.',
      2: 'Han sido días buenos. Anota lo que salió bien, para cuando lo necesites.',
      3: 'Ha sido una buena etapa. Dale hoy las gracias a alguien que formó parte de ella.',
      4: 'Últimamente tu ánimo ha sido bueno. Saca hoy una foto de algo que te haga sonreír.',
      5: 'Tras una buena semana, dedica hoy dos minutos a planear algo agradable para la próxima.',
    },
  },
};
