import type { Translation } from '../../translation';

export const importData: Translation['importData'] = {
  title: 'Import',
  continue: 'Weiter',
  reading: 'Deine Datei wird gelesen …',
  rejectedTitle: 'Diese Datei lässt sich nicht importieren',
  restoreInstead: 'Sicherung wiederherstellen',
  instructions: {
    title: 'Einträge mitnehmen',
    description:
      'Exportiere eine Datei aus deiner bisherigen App und wähle sie hier aus. Vor dem Import siehst du eine Vorschau.',
    daylio: 'Am besten eine Sicherung (.daylio). Ein CSV-Export geht auch.',
    loop: 'In den Einstellungen als CSV exportieren. Die ZIP-Datei nicht entpacken.',
    pixy: 'In den Einstellungen als JSON oder CSV exportieren.',
    privacy: 'Die Datei wird auf deinem Handy gelesen und nicht hochgeladen.',
    chooseFile: 'Datei auswählen',
  },
  moods: {
    title: 'Stimmungen zuordnen',
    description:
      'Die Datei enthält nur die Namen dieser Stimmungen. Wähle jeweils das Gesicht, das am besten passt.',
    progress: '{{scoredCount}} von {{totalCount}} zugeordnet',
    edit: 'Stimmungen prüfen',
  },
  preview: {
    title: 'Aus {{appName}}',
    description: 'Alles, was schon in deinem Tagebuch steht, bleibt erhalten.',
    additions: 'Kommt hinzu',
    habitLimit:
      'Alle Gewohnheiten werden importiert. In der Gratisversion kannst du die ersten {{limit}} abhaken.',
    nothingNew: 'Diese Datei enthält nichts Neues.',
    action: 'Zum Tagebuch hinzufügen',
    progress: 'Wird importiert …',
  },
  omissions: {
    title: 'Wird ausgelassen',
    existingMoodDays: 'Stimmungen an Tagen, die schon einen Check-in haben',
    existingJournalDays: 'Notizen an Tagen, die schon einen Tagebucheintrag haben',
    futureDays: 'Tage in der Zukunft',
    unreadableEntries: 'Unlesbare Einträge',
    photos: 'Fotos und andere Anhänge',
    goals: 'Ziele (ihre Aktivitäten kannst du unten zu Gewohnheiten machen)',
    extraFields: 'Zusatzangaben wie Skalen, Schlaf oder Orte',
    amounts: 'Messwerte von Gewohnheiten (erledigte Tage bleiben erhalten)',
  },
  activities: {
    title_one: '{{count}} Aktivität',
    title_other: '{{count}} Aktivitäten',
    description:
      'Als Stichwörter zeigen sie, was mit deiner Stimmung einhergeht. Tippe auf eine Aktivität, um daraus ein Gefühl oder eine Gewohnheit zu machen.',
    habitHint: 'Du hakst sie täglich ab. Frühere Tage mit dieser Aktivität zählen als erledigt.',
    habit: 'Gewohnheit',
    dayCount_one: '{{formattedCount}} Tag',
    dayCount_other: '{{formattedCount}} Tage',
  },
  weekdays: {
    title: 'An welchen Wochentagen?',
    description:
      'Gewohnheiten haben hier feste Wochentage, deine häufigsten sind vorausgewählt. Übersprungene oder nicht fällige Tage zählen nicht als verpasst.',
    frequency_one: 'Bisher: einmal in {{dayCount}} Tagen',
    frequency_other: 'Bisher: {{count}}-mal in {{dayCount}} Tagen',
  },
  result: {
    title: 'Deine Einträge sind da',
    additions: 'Hinzugefügt',
    openInsights: 'Deine Muster ansehen',
    openHabits: 'Gewohnheiten ansehen',
  },
  error: {
    unknownFormat:
      'Das ist keine Datei aus Daylio (Sicherung, CSV), Loop Habit Tracker (ZIP) oder Pixy (JSON, CSV). Hast du sie als Tabelle bearbeitet, speichere sie mit Kopfzeile als CSV.',
    ownBackup: 'Das ist eine Sicherung aus dieser App. Du kannst sie stattdessen wiederherstellen.',
    databaseFile:
      'Das ist eine Datenbanksicherung. Exportiere in Loop Habit Tracker stattdessen als CSV.',
    notUtf8:
      'Die Datei ist nicht als UTF-8 gespeichert. Nimm den ursprünglichen Export oder speichere sie als „CSV UTF-8“.',
    tooLarge:
      'Sie enthält zu viele Daten. Ist es eine Daylio-Sicherung mit Fotos, exportiere in Daylio stattdessen eine CSV-Datei.',
    damagedFile:
      'Sie ist unvollständig oder beschädigt. Exportiere sie noch einmal aus der anderen App.',
    missingColumn:
      'Die Spalte „{{value}}“ fehlt. Exportiere die Datei noch einmal aus der anderen App.',
    ambiguousDateOrder:
      'Beim Datum „{{value}}“ lassen sich Tag und Monat nicht unterscheiden. Nimm den ursprünglichen Export oder die Schreibweise 2025-12-31.',
    unreadableDates:
      'Ein Datum wie „{{value}}“ ist nicht lesbar. Exportiere die Datei noch einmal oder nimm die Schreibweise 2025-12-31.',
    noEntries: 'Sie enthält keine lesbaren Einträge. Prüfe den Export in der anderen App.',
  },
};
