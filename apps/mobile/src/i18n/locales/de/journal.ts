import type { Translation } from '../../translation';

export const journal: Translation['journal'] = {
  title: 'Tagebuch',
  allEntries: 'Alle Tagebucheinträge',
  bodyLabel: 'Tagebucheintrag',
  placeholder: 'Schreib ein paar Zeilen …',
  saved: 'Gespeichert',
  savesAutomatically: 'Speichert automatisch',
  deleteEntry: 'Eintrag löschen',
  deleteTitle: 'Diesen Eintrag löschen?',
  deleteMessage: 'Das lässt sich nicht rückgängig machen.',
  search: 'Tagebuch durchsuchen',
  emptyTitle: 'Noch keine Einträge',
  emptyMessage: 'Ein Satz über heute reicht für den Anfang.',
  goToToday: 'Zu „Heute“',
  noMatchTitle: 'Nichts gefunden',
  noMatchMessage: 'Versuche ein anderes Wort oder nur einen Teil davon.',
};
