import type { Translation } from '../../translation';

export const journal: Translation['journal'] = {
  title: 'Journal',
  allEntries: 'Tout le journal',
  bodyLabel: 'Entrée de journal',
  placeholder: 'Écrivez quelques lignes…',
  saved: 'Enregistré',
  savesAutomatically: 'Enregistrement automatique',
  deleteEntry: 'Supprimer l’entrée',
  deleteTitle: 'Supprimer cette entrée ?',
  deleteMessage: 'Cette action est définitive.',
  search: 'Rechercher dans le journal',
  emptyTitle: 'Aucune entrée pour l’instant',
  emptyMessage: 'Une phrase sur votre journée suffit pour commencer.',
  goToToday: 'Ouvrir « Aujourd’hui »',
  noMatchTitle: 'Aucun résultat',
  noMatchMessage: 'Essayez un autre mot, ou seulement une partie.',
};
