import type { Examples } from '../locale';

export const examples: Examples = {
  comparison: [
    'En tus registros, tu ánimo fue {comparison}.',
    'Tus registros muestran que tu ánimo estuvo {comparison}.',
    'Según lo que anotaste, tu ánimo fue {comparison}.',
  ],
  habitCount: [
    'Marcaste {habit} {days}.',
    'Tus registros muestran que completaste {habit} {days}.',
    'Según lo que anotaste, cumpliste {habit} {days}.',
  ],
  stableWeekday: [
    'Hasta ahora, tu ánimo ha variado menos el {weekday}.',
    'Por ahora, tu ánimo ha sido más estable el {weekday}.',
    'De momento, tu ánimo se ha mantenido más constante el {weekday}.',
  ],
  bestDay: [
    'Tu ánimo llegó a su punto más alto el {weekday}.',
    'En tus registros, tu ánimo alcanzó su máximo el {weekday}.',
    'Anotaste tu ánimo más alto el {weekday}.',
  ],
  summary: [
    'Tu ánimo tuvo un promedio de {average}.',
    'En tus registros, tu ánimo promedio fue de {average}.',
    'Según lo que anotaste, la media de tu ánimo fue de {average}.',
  ],
  earlyEvidence: [
    'Puede ser una coincidencia, así que seguiremos observando.',
    'Todavía podría ser casualidad.',
    'Es pronto para hablar de un patrón.',
  ],
  likelyEvidence: [
    'Probablemente sea un patrón real.',
    'Parece que se está formando un patrón.',
    'Es probable que haya una relación.',
  ],
  strongEvidence: [
    'Este patrón se ha mantenido con el tiempo.',
    'La relación ha sido constante en tus registros.',
    'El patrón se ha repetido a lo largo del tiempo.',
  ],
  weekQuestion: [
    '¿Qué fue diferente esa semana?',
    '¿Qué te llama la atención al pensar en esa semana?',
    '¿Qué recuerdas de esos días?',
  ],
  moreData: [
    'Cada registro completa el panorama.',
    'Veremos cómo evoluciona.',
    'El panorama se irá aclarando con cada registro.',
  ],
  habitDue: [
    'Tu lista de hoy incluye {habit}.',
    'Hoy tienes {habit} en tu lista.',
    'En tu plan de hoy está {habit}.',
  ],
  lowDays: [
    'Parece que los últimos días han sido difíciles.',
    'Quizá estos días se te han hecho pesados.',
    'Puede que los últimos días hayan sido duros.',
  ],
  goodDays: [
    'Parece que los últimos días han ido bien.',
    'Se ve que has tenido buenos días.',
    'Parece que te has sentido bien últimamente.',
  ],
  keepGoing: [
    'Sigue así hoy.',
    'Hoy puedes mantener ese ritmo.',
    'Intenta dedicarle un momento también hoy.',
  ],
  pickTime: [
    'Prueba a fijarle una hora hoy.',
    'Elige hoy un momento que te venga bien para hacerlo.',
    'Mira en qué momento de hoy encaja.',
  ],
  linkRoutine: [
    'Prueba a unirlo a algo que ya haces.',
    'Puedes combinarlo con una parte de tu rutina.',
    'Intenta asociarlo a un momento habitual de tu día.',
  ],
  easyMoment: [
    'Trátate con cariño y busca hoy un momento tranquilo para {habit}.',
    'Ve con calma y elige un momento cómodo para {habit}.',
    'Tómate tu tiempo y encuentra hoy un rato para {habit}.',
  ],
  takeBreak: [
    'Date un pequeño descanso hoy.',
    'Hoy podrías hablar con alguien de confianza.',
    'Busca hoy un momento tranquilo para descansar.',
  ],
  pause: [
    'Haz una pequeña pausa hoy.',
    'Regálate hoy un momento de calma.',
    'Busca hoy un rato para ti.',
  ],
  notice: [
    'Fíjate en cómo te sientes.',
    'Observa qué te llama la atención a tu alrededor.',
    'Presta atención a un detalle que te guste.',
  ],
  repeatActivity: [
    'Dedica hoy un rato a algo que disfrutaste.',
    'Prueba a repetir hoy algo que te gustó.',
    'Elige algo que disfrutaste y vuelve a hacerlo hoy.',
  ],
  invitation: ['Tómate tu tiempo.', 'Bastan unas palabras.', 'Piensa en tu día.'],
  lowQuestion: [
    '¿Qué fue lo más difícil de hoy?',
    '¿Qué te daría un poco de consuelo ahora?',
    '¿Qué le dirías a alguien querido tras un día como el tuyo?',
  ],
  neutralQuestion: [
    '¿Qué te llamó la atención hoy?',
    '¿Qué momento de hoy sigue en tu cabeza?',
    '¿Qué notaste hoy sobre ti?',
  ],
  highQuestion: [
    '¿Qué te hizo sonreír hoy?',
    '¿Qué momento de hoy te gustaría recordar?',
    '¿Qué agradeces del día de hoy?',
  ],
  tasksQuestion: [
    '¿Qué tarea ocupó más tu atención hoy?',
    '¿Cómo te sentiste hoy con tus tareas?',
    '¿Qué aprendiste hoy de tus tareas?',
  ],
  peopleQuestion: [
    '¿En quién pensaste hoy y por qué?',
    '¿Qué te gustaría contarle a alguien sobre tu día?',
    '¿Qué necesitabas hoy de las personas de tu vida?',
  ],
  leisureQuestion: [
    '¿Cómo te sentiste hoy en tu tiempo libre?',
    '¿Qué actividad de hoy se te quedó grabada?',
    '¿Qué hiciste hoy solo para ti?',
  ],
  energyQuestion: [
    '¿Cómo cambió tu energía a lo largo del día?',
    '¿Qué te pide el cuerpo ahora?',
    '¿Qué tipo de descanso te vendría bien hoy?',
  ],
  tensionQuestion: [
    '¿Qué te ha pesado hoy?',
    '¿Qué te ayudaría a sentir un poco de calma ahora?',
    '¿Qué te gustaría soltar hoy?',
  ],
};
