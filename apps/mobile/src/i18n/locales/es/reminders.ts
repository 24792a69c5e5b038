import type { Translation } from '../../translation';

export const reminders: Translation['reminders'] = {
  title: 'Recordatorios',
  add: 'Añadir un recordatorio diario',
  edit: 'Recordatorio: {{time}}',
  remove: 'Eliminar recordatorio: {{time}}',
  time: 'Hora del recordatorio',
  footnote: 'No recibirás recordatorios si ya registraste el ánimo y los hábitos del día.',
  permissionMissing:
    'Las notificaciones de esta app están desactivadas, así que no recibirás recordatorios.',
  allow: 'Activar notificaciones',
  permissionFailed: 'Activa las notificaciones de esta app en los ajustes de tu teléfono.',
  scheduleFailed:
    'No se pudieron actualizar tus recordatorios. La app volverá a intentarlo más tarde.',
  notificationTitle: '¿Cómo estás hoy?',
  notificationBody: 'Dedícale un momento a tu día.',
};
