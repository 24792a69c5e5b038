import type { Translation } from '../../translation';

export const reminders: Translation['reminders'] = {
  title: 'Rappels',
  add: 'Ajouter un rappel quotidien',
  edit: 'Rappel à {{time}}',
  remove: 'Supprimer le rappel de {{time}}',
  time: 'Heure du rappel',
  footnote: 'Aucun rappel une fois l’humeur notée et les habitudes du jour cochées.',
  permissionMissing:
    'Les notifications de cette app sont désactivées : vous ne recevrez pas de rappels.',
  allow: 'Activer les notifications',
  permissionFailed: 'Activez les notifications de cette app dans les réglages de votre téléphone.',
  scheduleFailed: 'Impossible de mettre à jour vos rappels. L’app réessaiera plus tard.',
  notificationTitle: 'Comment allez-vous aujourd’hui ?',
  notificationBody: 'Prenez un instant pour faire le point.',
};
