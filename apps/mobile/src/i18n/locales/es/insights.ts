import type { Translation } from '../../translation';

export const insights: Translation['insights'] = {
  checkIn: 'Registrar el ánimo de hoy',
  progress: {
    title: '{{logged}}/{{total}} días registrados',
    remaining_one: 'Registra {{count}} día más para ver tu primer hallazgo.',
    remaining_other:
      'Registra {{count}} días más para ver tu primer hallazgo. No tienen que ser seguidos.',
  },
  heatmapTitle: 'Últimos 28 días',
  calendar: 'Calendario',
  noCheckIns: 'Sin registros',
  scoreSummary_one: '{{count}} día registrado, ánimo de {{average}}',
  scoreSummary_other: '{{count}} días registrados, ánimo medio de {{average}}',
  daysWith_one: '{{count}} día sí',
  daysWith_other: '{{count}} días sí',
  daysWithout_one: '{{count}} día no',
  daysWithout_other: '{{count}} días no',
  factor: {
    sleep: 'Dormir 7 horas o más',
    steps: '8000 pasos o más',
  },
  evidence: {
    early: 'Puede ser casualidad',
    likely: 'Patrón probable',
    strong: 'Patrón claro',
  },
  evidenceMeaning: {
    early:
      'Es lo que muestran tus registros hasta ahora, pero no es un patrón fiable. Podría deberse al azar, al día de la semana o a un cambio gradual de tu ánimo. Seguiremos observando.',
    likely:
      'Es poco probable que sea solo casualidad. Se mantiene en al menos tres semanas de registros, aun teniendo en cuenta los fines de semana y los cambios graduales de tu ánimo. Todavía podría desaparecer con más registros.',
    strong:
      'Es muy poco probable que sea solo casualidad. Se mantiene en al menos seis semanas de registros, aun teniendo en cuenta los fines de semana y los cambios graduales de tu ánimo.',
  },
  patterns: {
    title: 'Qué se relaciona con tu ánimo',
    summary: 'Tu ánimo los días en que se dio cada cosa, frente a los días en que no.',
    empty:
      'Aún no hay nada que comparar. Marca tus hábitos y etiqueta lo que haces, y aquí aparecerán los patrones.',
    dayCounts: '{{withCount}} días sí, {{withoutCount}} no',
    nextDay: 'Al día siguiente {{gap}} · {{evidence}}',
    showAll: 'Mostrar todo',
    showFewer: 'Mostrar menos',
    noDifference: 'Sin diferencia por ahora',
  },
  unqualified: {
    missing: 'Lo que falta para comparar: {{days}}',
    footnote:
      'Para comparar hacen falta {{minimum}} días registrados con el hábito y {{minimum}} sin él. No tienes que saltarte ningún hábito por esto.',
  },
  weekdays: {
    title: 'Ánimo por día de la semana',
    mostStable: 'El {{weekday}} es tu día más estable.',
    mostStableSoFar: 'Hasta ahora, el {{weekday}} ha sido tu día más estable.',
    noneStable: 'Aún no destaca ningún día como el más estable.',
  },
  trend: {
    title: 'Evolución del ánimo',
    summary: 'Tu media de {{days}} días empezó en {{first}}. La más reciente es {{last}}.',
  },
  detail: {
    title: 'Patrón',
    unavailable: 'No hay suficientes días',
    sameDay: {
      title: 'El mismo día',
      higher: 'Esos días, tu ánimo medio fue {{gap}} puntos más alto.',
      lower: 'Esos días, tu ánimo medio fue {{gap}} puntos más bajo.',
      none: 'Tu ánimo fue casi igual en ambos casos.',
    },
    nextDay: {
      title: 'Al día siguiente',
      higher: 'Un día después, tu ánimo medio fue {{gap}} puntos más alto.',
      lower: 'Un día después, tu ánimo medio fue {{gap}} puntos más bajo.',
      none: 'Por ahora no hay una relación fiable con el ánimo del día siguiente.',
    },
    footnote:
      'Según tus registros del {{start}} al {{end}}, en una escala de 1 a 5. Las cifras están redondeadas. Un patrón muestra qué coincide, no cuál es la causa.',
  },
  day: {
    edit: 'Editar este día',
    checkIn: 'Registrar este día',
    habitDone: '{{name}}: cumplido',
    habitNotDone: '{{name}}: sin cumplir',
    journal: 'Diario',
    noJournalEntry: 'No hay ninguna entrada de este día.',
    editJournalEntry: 'Editar entrada',
  },
};
