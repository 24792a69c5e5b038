import type { Translation } from '../../translation';

export const app: Translation['app'] = {
  tabs: {
    Today: 'Hoy',
    Habits: 'Hábitos',
    Insights: 'Hallazgos',
    Settings: 'Ajustes',
  },
  save: 'Guardar',
  cancel: 'Cancelar',
  delete: 'Eliminar',
  done: 'Listo',
  close: 'Cerrar',
  back: 'Atrás',
  retry: 'Reintentar',
  loading: 'Cargando',
  pro: 'Pro',
  saveFailed: 'No se pudo guardar. Revisa el espacio libre del teléfono e inténtalo de nuevo.',
  discardTitle: '¿Descartar los cambios?',
  discardMessage: 'Los cambios no están guardados.',
  discard: 'Descartar',
  keepEditing: 'Seguir editando',
  openFailedTitle: 'No se pudieron abrir tus datos',
  openFailedMessage:
    'No se eliminó nada. Comprueba que haya espacio libre y que la app esté actualizada, e inténtalo de nuevo.',
  errorTitle: 'Algo salió mal',
  errorMessage: 'Todo lo que guardaste sigue en tu teléfono.',
};
