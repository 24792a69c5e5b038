import type { Translation } from '../../translation';

export const health: Translation['health'] = {
  title: 'Salud',
  switchLabel: 'Salud de Apple',
  footnote:
    'Descubre cómo se relacionan tus pasos y tu sueño con tu ánimo. La app solo lee estos datos.',
  problem: {
    noData:
      'No se encontraron pasos ni sueño de los últimos 30 días. O el acceso está desactivado o no se registró nada. Para revisar el acceso, toca tu foto en la app Salud y luego Apps.',
    notRequested:
      'La app Salud aún no está conectada en este teléfono. Actívala para permitir el acceso.',
  },
  readFailed: 'No se pudieron leer los datos de Salud. Inténtalo de nuevo en un momento.',
  syncFailed:
    'No se pudieron actualizar los pasos y el sueño. La app volverá a intentarlo más tarde.',
  removeData: 'Eliminar los datos de pasos y sueño',
  removeTitle: '¿Eliminar los datos guardados de pasos y sueño?',
  removeMessage: 'Dejarán de aparecer en tus hallazgos. En la app Salud no cambia nada.',
  remove: 'Eliminar',
  keep: 'Conservar',
};
