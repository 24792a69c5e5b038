import type { Translation } from '../../translation';

export const monthlyReport: Translation['monthlyReport'] = {
  title: 'Informe mensual',
  emptyRowDescription:
    'No hay registros en {{month}}. El {{date}} estará listo el próximo informe.',
  rowDescription: 'PDF de {{month}}, sin el texto del diario',
  loggedDays: 'Ánimo registrado en {{logged}} de {{total}} días',
  noMoods: 'Este mes no se registró el ánimo.',
  calendar: 'Ánimo por día',
  distribution: 'Días por estado de ánimo',
  averages: 'Medias diarias',
  change: 'Cambio',
  metric: {
    mood: 'Ánimo (de 1 a 5)',
    sleep: 'Sueño (horas)',
    steps: 'Pasos',
  },
  loggedDayCount: 'Días con ánimo registrado',
  weekdays: 'Media por día de la semana',
  tags: 'Etiquetas más usadas',
  habits: 'Hábitos en los días previstos',
  doneDays: 'Días cumplidos',
  dayRatio: '{{done}} de {{scheduled}}',
  insights: 'Hallazgos',
  disclaimer:
    'El ánimo y los hábitos los registra la propia persona. Este informe muestra relaciones, no causas, y no es un diagnóstico. No contiene texto del diario.',
};
