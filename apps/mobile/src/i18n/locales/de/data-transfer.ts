import type { Translation } from '../../translation';

export const dataTransfer: Translation['dataTransfer'] = {
  sectionTitle: 'Deine Daten',
  footnote:
    'Sicherungen und Exporte enthalten alle deine Einträge und sind nicht verschlüsselt. Bewahre sie so auf, dass nur du Zugriff hast.',
  onboardingTitle: 'Führst du schon Tagebuch?',
  import: 'Aus anderer App importieren',
  importDescription: 'Daylio, Loop oder Pixy',
  exportCsv: 'Als CSV exportieren',
  exportCsvDescription: 'Für Tabellenkalkulationen',
  exportJson: 'Als JSON exportieren',
  fileFailed:
    'Die Datei konnte nicht erstellt werden. Prüfe, ob genug Speicher frei ist, und versuche es noch einmal.',
  backup: {
    create: 'Sicherung erstellen',
    lastCreated: 'Letzte Datei erstellt am {{date}}',
    neverCreated: 'Auf diesem Handy noch keine erstellt',
  },
  reminder: {
    title: 'Zeit für eine Sicherung?',
    message:
      'Einträge aus mindestens einem Monat sind noch nicht gesichert. Mit einer Sicherung bleiben sie dir erhalten, falls dein Handy verloren geht.',
    dismiss: 'Jetzt nicht',
  },
  restore: {
    title: 'Wiederherstellen',
    row: 'Sicherung wiederherstellen',
    replace: {
      question: 'Alle Daten ersetzen?',
      consequence:
        'Die Sicherung ersetzt alle deine Einträge auf diesem Handy. Bis zu deiner nächsten Änderung kannst du das rückgängig machen.',
      action: 'Alle Daten ersetzen',
    },
    fresh: {
      question: 'Sicherung wiederherstellen?',
      consequence: 'Auf diesem Handy gibt es noch keine Einträge, es geht also nichts verloren.',
      action: 'Jetzt wiederherstellen',
    },
    healthNotice:
      'Der Zugriff auf Apple Health ist nicht Teil der Sicherung. Verbinde Apple Health danach in den Einstellungen, um neue Schritt- und Schlafdaten zu erhalten.',
    progress: 'Wird wiederhergestellt …',
    done: 'Deine Sicherung ist wiederhergestellt',
    writeFailed:
      'Das hat nicht geklappt, es wurde nichts geändert. Prüfe, ob genug Speicher frei ist, und versuche es noch einmal.',
    rejectedTitle: 'Diese Datei lässt sich nicht wiederherstellen',
    otherAppTitle: 'Diese Datei stammt aus einer anderen App',
    nothingChanged: 'Es wurde nichts geändert.',
    chooseAnother: 'Andere Datei wählen',
    importInstead: 'Diese Datei importieren',
  },
  summary: {
    inFile: 'In der Sicherung',
    toReplace: 'Wird auf diesem Handy ersetzt',
    onPhone: 'Jetzt auf diesem Handy',
    dateRange: '{{start}} – {{end}}',
    moodEntryCount: 'Check-ins',
    journalEntryCount: 'Tagebucheinträge',
    habitCount: 'Gewohnheiten',
    doneLogCount: 'Gesetzte Häkchen',
  },
  undo: {
    action: 'Vorherige Daten zurückholen',
    availability: 'Möglich bis zu deiner nächsten Änderung',
    hint: 'Bis zu deiner nächsten Änderung kannst du das hier oder in den Einstellungen rückgängig machen.',
    question: 'Wiederherstellung rückgängig machen?',
    consequence: 'Deine Daten sind dann wieder auf dem Stand vor der Wiederherstellung.',
    done: 'Deine vorherigen Daten sind wieder da.',
  },
  failure: {
    unreadable:
      'Die Datei konnte nicht gelesen werden. Liegt sie in einer Cloud, lade sie zuerst auf dein Handy.',
    tooLarge:
      'Eine Sicherung darf höchstens {{limit}} MB groß sein. Prüfe, ob es die richtige Datei ist.',
    notUtf8:
      'Sie wurde in einer anderen Textkodierung gespeichert. Nimm das Original oder speichere sie als UTF-8.',
    notJson:
      'Das ist keine lesbare JSON-Datei. Suche eine Datei, deren Name mit „mood-journal-backup“ beginnt.',
    truncated:
      'Die Datei ist unvollständig, vielleicht wurde der Download abgebrochen. Kopiere die Sicherung noch einmal auf dein Handy.',
    otherApp:
      'Die Datei ist keine Sicherung, aber du kannst sie importieren. Die Einträge kommen dann zu deinen hinzu.',
    notBackup:
      'Das ist keine Sicherung dieser App. Suche eine Datei, deren Name mit „mood-journal-backup“ beginnt.',
    newerVersion:
      'Sie stammt aus einer neueren Version dieser App. Aktualisiere die App und versuche es noch einmal.',
    invalidTable: 'Die Tabelle „{{table}}“ fehlt oder ist beschädigt.',
    invalidRecord: 'In Zeile {{row}} der Tabelle „{{table}}“ fehlt ein Wert oder er ist ungültig.',
    duplicateId: 'Zeile {{row}} der Tabelle „{{table}}“ hat dieselbe ID wie eine frühere Zeile.',
    duplicateDate:
      'Zeile {{row}} der Tabelle „{{table}}“ ist ein zweiter Eintrag für den {{date}}.',
    orphanLog:
      'Zeile {{row}} der Tabelle „{{table}}“ gehört zu einer Gewohnheit, die in der Datei fehlt.',
  },
  deleteAll: {
    title: 'Alle Daten löschen',
    warning: 'Das lässt sich nicht rückgängig machen',
    consequence:
      'Alle Check-ins, Tagebucheinträge, Gewohnheiten, Erkenntnisse und Einstellungen werden von diesem Handy gelöscht. Anderswo gespeicherte Sicherungen bleiben erhalten.',
    subscription: 'Dein Pro-Abo wird dadurch nicht gekündigt.',
    backUpFirst: 'Vorher sichern',
    fieldLabel: 'Gib zur Bestätigung {{word}} ein',
    action: 'Alles löschen',
    done: 'Alle deine Daten wurden gelöscht.',
    failed:
      'Es konnte nicht alles gelöscht werden. Prüfe, ob genug Speicher frei ist, und versuche es noch einmal.',
  },
};
