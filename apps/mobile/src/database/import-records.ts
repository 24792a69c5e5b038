import {
  type ImportChoices,
  type ImportContext,
  type ImportedDiary,
  type ImportRecords,
  planImport,
  toLocalDate,
} from '@mood-habit-journal/domain';
import { encodeResetBackupReminder } from './backup-status';
import { writeStatements } from './bulk-write';
import type { Database } from './database';
import { fetchRecords } from './read-records';
import { encodeSaveUserRecords, USER_RECORD_TABLES } from './user-record-tables';

export async function fetchImportRecords(database: Database): Promise<ImportRecords> {
  return {
    moodTags: await fetchRecords(database, USER_RECORD_TABLES.moodTags),
    moodEntries: await fetchRecords(database, USER_RECORD_TABLES.moodEntries),
    journalEntries: await fetchRecords(database, USER_RECORD_TABLES.journalEntries),
    habits: await fetchRecords(database, USER_RECORD_TABLES.habits),
    habitLogs: await fetchRecords(database, USER_RECORD_TABLES.habitLogs),
  };
}

/**
 * Merges `diary` into the database in one transaction. It plans inside the write, so that a record
 * saved since the preview is not overwritten.
 */
export function importDiary(
  database: Database,
  diary: ImportedDiary,
  choices: ImportChoices,
  context: Omit<ImportContext, 'existingRecords'>,
): Promise<void> {
  return writeStatements(database, async () => {
    const existingRecords = await fetchImportRecords(database);
    const records = planImport(diary, choices, { ...context, existingRecords });
    // If every check-in comes from the file, none needs a backup yet.
    const isFirstImport = existingRecords.moodEntries.length === 0 && diary.moodEntries.length > 0;
    return [
      ...(await encodeSaveUserRecords(records)),
      ...(isFirstImport ? await encodeResetBackupReminder(toLocalDate(context.now)) : []),
    ];
  });
}
