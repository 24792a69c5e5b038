import type { Translation } from '../../translation';

export const yearInReview: Translation['yearInReview'] = {
  title: 'Resumen del año',
  year: 'Año',
  emptyTitle: 'Tu año empieza con un registro',
  emptyMessage: 'Cada día que registras añade aquí su color.',
  heatmapTitle: 'Día a día',
  monthlyTitle: 'Medias mensuales',
  quarter: {
    '1': 'primer trimestre',
    '2': 'segundo trimestre',
    '3': 'tercer trimestre',
    '4': 'cuarto trimestre',
  },
  growth: {
    higher: 'En el {{last}}, tu ánimo medio fue {{change}} puntos más alto que en el {{first}}.',
    lower: 'En el {{last}}, tu ánimo medio fue {{change}} puntos más bajo que en el {{first}}.',
    none: 'En el {{last}}, tu ánimo fue casi igual que en el {{first}}.',
    unavailable:
      'Para ver el cambio en el año hacen falta dos trimestres con {{minimum}} días registrados cada uno.',
  },
  topHabit: {
    title: 'Hábito destacado',
    summary: 'El hábito que coincidió más claramente con un mejor ánimo.',
    none: 'En los registros de este año, ningún hábito coincidió claramente con un mejor ánimo.',
  },
  highlights: 'Lo más destacado',
  bestMonth: 'Mejor mes',
  bestMonthValue: '{{month}} · media de {{average}}',
  checkInStreak: 'Racha de registros más larga',
  habitStreak: 'Racha más larga de un hábito',
  topTags: 'Etiquetas más usadas',
  days_one: '{{count}} día',
  days_other: '{{count}} días',
};
