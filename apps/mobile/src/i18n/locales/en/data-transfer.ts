export const dataTransfer = {
  sectionTitle: 'Your data',
  footnote:
    'Backups and exports contain your whole diary and aren’t encrypted. Keep them somewhere private.',
  onboardingTitle: 'Already keep a diary?',
  import: 'Import from another app',
  importDescription: 'Daylio, Loop or Pixy',
  exportCsv: 'Export as CSV',
  exportCsvDescription: 'For spreadsheets',
  exportJson: 'Export as JSON',
  fileFailed: 'The file couldn’t be created. Check your phone’s free storage and try again.',
  backup: {
    create: 'Create a backup',
    lastCreated: 'Last file created on {{date}}',
    neverCreated: 'None created on this phone yet',
  },
  reminder: {
    title: 'Time for a backup?',
    message:
      'You’ve logged a month or more without one. A backup file keeps your diary safe if this phone is lost.',
    dismiss: 'Not now',
  },
  restore: {
    title: 'Restore',
    row: 'Restore a backup',
    replace: {
      question: 'Replace all data?',
      consequence:
        'The backup replaces everything you’ve logged on this phone. You can undo this until your next edit.',
      action: 'Replace all data',
    },
    fresh: {
      question: 'Restore this backup?',
      consequence: 'There are no entries on this phone yet, so nothing is lost.',
      action: 'Restore backup',
    },
    healthNotice:
      'A backup can’t include access to Apple Health. To get new steps and sleep, connect it in Settings afterward.',
    progress: 'Restoring…',
    done: 'Your backup is restored',
    writeFailed:
      'That didn’t work, and nothing was changed. Check your phone’s free storage and try again.',
    rejectedTitle: 'This file can’t be restored',
    otherAppTitle: 'This file is from another app',
    nothingChanged: 'Nothing was changed.',
    chooseAnother: 'Choose another file',
    importInstead: 'Import this file',
  },
  summary: {
    inFile: 'In the backup',
    toReplace: 'On this phone, to be replaced',
    onPhone: 'Now on this phone',
    dateRange: '{{start}} – {{end}}',
    moodEntryCount: 'Check-ins',
    journalEntryCount: 'Journal entries',
    habitCount: 'Habits',
    doneLogCount: 'Times a habit was done',
  },
  undo: {
    action: 'Undo restore',
    availability: 'Available until your next edit',
    hint: 'Until your next edit, you can undo this here or in Settings.',
    question: 'Undo the restore?',
    consequence: 'Your diary goes back to how it was before the restore.',
    done: 'Your earlier data is back.',
  },
  failure: {
    unreadable:
      'The file couldn’t be read. If it’s in cloud storage, download it to your phone first.',
    tooLarge:
      'It’s larger than {{limit}} MB, the limit for a backup. Check that you chose the right file.',
    notUtf8:
      'It was saved with another text encoding. Use the original backup, or save it again as UTF-8.',
    notJson:
      'It isn’t a readable JSON file. Look for a file whose name starts with “mood-journal-backup”.',
    truncated:
      'Its end is missing, perhaps from an interrupted download. Copy the backup to your phone again.',
    otherApp: 'It isn’t a backup, but you can import it. An import adds its entries to your diary.',
    notBackup:
      'It isn’t a backup from this app. Look for a file whose name starts with “mood-journal-backup”.',
    newerVersion: 'It was made by a newer version of this app. Update the app, then try again.',
    invalidTable: 'The table “{{table}}” is missing or damaged.',
    invalidRecord: 'Row {{row}} of the table “{{table}}” has a missing or invalid value.',
    duplicateId: 'Row {{row}} of the table “{{table}}” repeats the ID of an earlier row.',
    duplicateDate: 'Row {{row}} of the table “{{table}}” is a second entry for {{date}}.',
    orphanLog: 'Row {{row}} of the table “{{table}}” belongs to a habit that isn’t in the file.',
  },
  deleteAll: {
    title: 'Delete all data',
    warning: 'This can’t be undone',
    consequence:
      'Every check-in, journal entry, habit, insight and setting is erased from this phone. Backup files that you saved elsewhere stay.',
    subscription: 'This doesn’t cancel your Pro subscription.',
    backUpFirst: 'Create a backup first',
    fieldLabel: 'Type {{word}} to confirm',
    action: 'Delete everything',
    done: 'All your data was deleted.',
    failed: 'Not everything could be deleted. Check your phone’s free storage and try again.',
  },
};
