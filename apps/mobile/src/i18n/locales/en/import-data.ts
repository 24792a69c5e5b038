export const importData = {
  title: 'Import',
  continue: 'Continue',
  reading: 'Reading your file…',
  rejectedTitle: 'This file can’t be imported',
  restoreInstead: 'Restore this backup',
  instructions: {
    title: 'Bring your history',
    description:
      'Export a file from your old app, then choose it here. You’ll see a preview before anything is added.',
    daylio: 'A backup (.daylio) is best. CSV works too.',
    loop: 'Export as CSV in its settings. Don’t unzip it.',
    pixy: 'Export your data as JSON or CSV in its settings.',
    privacy: 'The file is read on your phone and isn’t uploaded.',
    chooseFile: 'Choose a file',
  },
  moods: {
    title: 'Match your moods',
    description:
      'The file has the names of these moods, but not how they felt. Pick the closest face for each.',
    progress: '{{scoredCount}} of {{totalCount}} matched',
    edit: 'Review your moods',
  },
  preview: {
    title: 'From {{appName}}',
    description: 'Everything already in your diary stays as it is.',
    additions: 'To be added',
    habitLimit: 'Every habit is imported. On the free plan, you can check off the first {{limit}}.',
    nothingNew: 'This file has nothing new for your diary.',
    action: 'Add to my diary',
    progress: 'Importing…',
  },
  omissions: {
    title: 'Left out',
    existingMoodDays: 'Moods on days that already have a check-in',
    existingJournalDays: 'Notes on days that already have a journal entry',
    futureDays: 'Days in the future',
    unreadableEntries: 'Entries that can’t be read',
    photos: 'Photos and other attachments',
    goals: 'Goals (their activities can become habits below)',
    extraFields: 'Extra details, such as scales, sleep or places',
    amounts: 'Amounts of measured habits (the days they were done are kept)',
  },
  activities: {
    title_one: '{{count}} activity',
    title_other: '{{count}} activities',
    description:
      'They become tags, so you can see what goes with your mood. Tap one to make it a feeling or a habit instead.',
    habitHint: 'You check it off each day. Past days with this activity count as done.',
    habit: 'Habit',
    dayCount_one: '{{formattedCount}} day',
    dayCount_other: '{{formattedCount}} days',
  },
  weekdays: {
    title: 'Which weekdays?',
    description:
      'Habits here repeat on set weekdays, and your most frequent ones are selected. Past days that were skipped or not due won’t count as missed.',
    frequency_one: 'Until now: once every {{dayCount}} days',
    frequency_other: 'Until now: {{count}} times every {{dayCount}} days',
  },
  result: {
    title: 'Your history is here',
    additions: 'Added to your diary',
    openInsights: 'See your patterns',
    openHabits: 'See your habits',
  },
  error: {
    unknownFormat:
      'It isn’t a Daylio backup or CSV, a Loop Habit Tracker zip, or a Pixy JSON or CSV. If you edited it in a spreadsheet, save it as CSV with its header row.',
    ownBackup: 'It’s a backup from this app. You can restore it instead.',
    databaseFile: 'It’s a database backup. In Loop Habit Tracker, export as CSV instead.',
    notUtf8:
      'Its text isn’t saved as UTF-8. Use the original export, or save it again as “CSV UTF-8”.',
    tooLarge:
      'It holds too much data. If it’s a Daylio backup with photos, export a CSV from Daylio instead.',
    damagedFile: 'It’s incomplete or damaged. Export it again from the other app.',
    missingColumn: 'Its column “{{value}}” is missing. Export it again from the other app.',
    ambiguousDateOrder:
      'Day and month can’t be told apart in dates like “{{value}}”. Use the original export, or write the dates like 2025-12-31.',
    unreadableDates:
      'Dates like “{{value}}” can’t be read. Export it again, or write the dates like 2025-12-31.',
    noEntries: 'It has no entries that can be read. Check the export in the other app.',
  },
};
