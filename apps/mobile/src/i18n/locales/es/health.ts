import type { Translation } from '../../translation';

export const health: Translation['health'] = {
  title: 'Salud',
  switchLabel: 'Salud de Apple',
  footnote:
    'Descubre cómo se relacionan tus pasos y tu sueño con tu ánimo. La app solo lee estos datos.',
  problem: {
    noData:
      'No se encontraron datos de pasos ni de sueño de los últimos 30 días. Puede que el acceso esté desactivado o que no se haya registrado nada. Para revisarlo, toca tu foto en la app Salud y luego «Apps».',
    notRequested:
      'La app Salud aún no está conectada en este teléfono. Activa la opción para permitir el acceso.',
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
