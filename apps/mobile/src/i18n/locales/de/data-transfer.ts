import type { Translation } from '../../translation';

export const dataTransfer: Translation['dataTransfer'] = {
  sectionTitle: 'Deine Daten',
  footnote:
    'Sicherungen und Exporte enthalten dein ganzes Tagebuch und sind nicht verschlüsselt. Bewahre sie an einem privaten Ort auf.',
  onboardingTitle: 'Führst du schon Tagebuch?',
  import: 'Aus anderer App importieren',
  importDescription: 'Daylio, Loop oder Pixy',
  exportCsv: 'Als CSV exportieren',
  exportCsvDescription: 'Für Tabellenprogramme',
  exportJson: 'Als JSON exportieren',
  fileFailed:
    'Die Datei konnte nicht erstellt werden. Prüfe den freien Speicher und versuche es noch einmal.',
  backup: {
    create: 'Sicherung erstellen',
    lastCreated: 'Letzte Datei erstellt am {{date}}',
    neverCreated: 'Auf diesem Handy noch keine erstellt',
  },
  reminder: {
    title: 'Zeit für eine Sicherung?',
    message:
      'Du hast mindestens einen Monat ohne Sicherung erfasst. Eine Sicherungsdatei schützt dein Tagebuch, falls das Handy verloren geht.',
    dismiss: 'Jetzt nicht',
  },
  restore: {
    title: 'Wiederherstellen',
    row: 'Sicherung wiederherstellen',
    replace: {
      question: 'Alle Daten ersetzen?',
      consequence:
        'Die Sicherung ersetzt dein Tagebuch auf diesem Handy. Bis zu deiner nächsten Änderung kannst du das rückgängig machen.',
      action: 'Alle Daten ersetzen',
    },
    fresh: {
      question: 'Sicherung wiederherstellen?',
      consequence: 'Auf diesem Handy gibt es noch keine Einträge, es geht also nichts verloren.',
      action: 'Jetzt wiederherstellen',
    },
    progress: 'Wird wiederhergestellt …',
    done: 'Deine Sicherung ist wiederhergestellt',
    writeFailed:
      'Das hat nicht geklappt, es wurde nichts geändert. Prüfe den freien Speicher und versuche es noch einmal.',
    rejectedTitle: 'Diese Datei lässt sich nicht wiederherstellen',
    otherAppTitle: 'Diese Datei stammt aus einer anderen App',
    nothingChanged: 'Es wurde nichts geändert.',
    chooseAnother: 'Andere Datei wählen',
    importInstead: 'Diese Datei importieren',
  },
  summary: {
    inFile: 'In der Sicherung',
    toReplace: 'Auf diesem Handy, wird ersetzt',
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
    consequence: 'Dein Tagebuch ist dann wieder wie vor der Wiederherstellung.',
    done: 'Deine vorherigen Daten sind wieder da.',
  },
  failure: {
    unreadable:
      'Die Datei konnte nicht gelesen werden. Liegt sie in einer Cloud, lade sie zuerst auf dein Handy.',
    tooLarge:
      'Sie ist größer als {{limit}} MB, die Grenze für eine Sicherung. Prüfe, ob es die richtige Datei ist.',
    notUtf8:
      'Sie wurde in einer anderen Textkodierung gespeichert. Nimm das Original oder speichere sie als UTF-8.',
    notJson:
      'Sie ist keine lesbare JSON-Datei. Suche eine Datei, deren Name mit „mood-journal-backup“ beginnt.',
    truncated:
      'Ihr Ende fehlt, vielleicht durch einen abgebrochenen Download. Kopiere die Sicherung noch einmal auf dein Handy.',
    otherApp:
      'Sie ist keine Sicherung, aber du kannst sie importieren. Ihre Einträge kommen dann zu deinem Tagebuch hinzu.',
    notBackup:
      'Sie ist keine Sicherung dieser App. Suche eine Datei, deren Name mit „mood-journal-backup“ beginnt.',
    newerVersion:
      'Sie stammt aus einer neueren Version dieser App. Aktualisiere die App und versuche es noch einmal.',
    invalidTable: 'Die Tabelle „{{table}}“ fehlt oder ist beschädigt.',
    invalidRecord: 'In Zeile {{row}} der Tabelle „{{table}}“ fehlt ein Wert oder er ist ungültig.',
    duplicateId: 'Zeile {{row}} der Tabelle „{{table}}“ wiederholt die ID einer früheren Zeile.',
    duplicateDate:
      'Zeile {{row}} der Tabelle „{{table}}“ ist ein zweiter Eintrag für den {{date}}.',
    orphanLog:
      'Zeile {{row}} der Tabelle „{{table}}“ gehört zu einer Gewohnheit, die in der Datei fehlt.',
  },
  deleteAll: {
    title: 'Alle Daten löschen',
    warning: 'Das lässt sich nicht rückgängig machen',
    consequence:
      'Alle Check-ins, Tagebucheinträge, Gewohnheiten, Erkenntnisse und Einstellungen werden von diesem Handy gelöscht. Anderswo gespeicherte Sicherungen bleiben.',
    subscription: 'Dein Pro-Abo wird dadurch nicht gekündigt.',
    backUpFirst: 'Vorher sichern',
    fieldLabel: 'Gib zur Bestätigung {{word}} ein',
    action: 'Alles löschen',
    done: 'Alle deine Daten wurden gelöscht.',
    failed:
      'Es konnte nicht alles gelöscht werden. Prüfe den freien Speicher und versuche es noch einmal.',
  },
};
