import type { Translation } from '../../translation';

export const app: Translation['app'] = {
  tabs: {
    Today: 'Aujourd’hui',
    Habits: 'Habitudes',
    Insights: 'Observations',
    Settings: 'Réglages',
  },
  save: 'Enregistrer',
  cancel: 'Annuler',
  delete: 'Supprimer',
  done: 'Terminé',
  close: 'Fermer',
  back: 'Retour',
  retry: 'Réessayer',
  loading: 'Chargement',
  pro: 'Pro',
  saveFailed: 'L’enregistrement a échoué. Vérifiez l’espace libre du téléphone, puis réessayez.',
  discardTitle: 'Abandonner les modifications ?',
  discardMessage: 'Elles n’ont pas été enregistrées.',
  discard: 'Abandonner',
  keepEditing: 'Continuer à modifier',
  openFailedTitle: 'Impossible d’ouvrir vos données',
  openFailedMessage:
    'Rien n’a été supprimé. Vérifiez qu’il reste de l’espace et que l’app est à jour, puis réessayez.',
  errorTitle: 'Un problème est survenu',
  errorMessage: 'Tout ce que vous avez enregistré est toujours sur votre téléphone.',
};
