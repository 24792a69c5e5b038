import type { Translation } from '../../translation';

export const app: Translation['app'] = {
  tabs: {
    Today: 'Heute',
    Habits: 'Gewohnheiten',
    Insights: 'Erkenntnisse',
    Settings: 'Einstellungen',
  },
  save: 'Speichern',
  cancel: 'Abbrechen',
  delete: 'Löschen',
  done: 'Fertig',
  close: 'Schließen',
  back: 'Zurück',
  retry: 'Erneut versuchen',
  loading: 'Wird geladen',
  pro: 'Pro',
  saveFailed:
    'Das konnte nicht gespeichert werden. Prüfe, ob genug Speicher frei ist, und versuche es noch einmal.',
  discardTitle: 'Änderungen verwerfen?',
  discardMessage: 'Sie wurden noch nicht gespeichert.',
  discard: 'Verwerfen',
  keepEditing: 'Weiter bearbeiten',
  openFailedTitle: 'Dein Tagebuch ließ sich nicht öffnen',
  openFailedMessage:
    'Es wurde nichts gelöscht. Prüfe, ob genug Speicher frei und die App aktuell ist, und versuche es noch einmal.',
  errorTitle: 'Etwas ist schiefgelaufen',
  errorMessage: 'Alles, was du gespeichert hast, ist noch auf deinem Handy.',
};
