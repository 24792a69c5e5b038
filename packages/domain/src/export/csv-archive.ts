import { strToU8, zipSync } from 'fflate';
import {
  type BackupTable,
  challengeTable,
  habitLogTable,
  habitTable,
  healthDayTable,
  insightTable,
  journalEntryTable,
  moodEntryTable,
  moodTagTable,
  settingsTable,
} from '../backup/tables';
import type { MoodTag } from '../mood';
import type { UserData } from '../user-data';
import { serializeDaysCsv } from './days-csv';
import { serializeCsv } from './serialize-csv';

/** Returns a zip archive with `days.csv` and one CSV file per table. */
export function createCsvArchive(
  userData: UserData,
  getTagLabel: (tag: MoodTag) => string,
  now: Date,
): Uint8Array {
  const files = {
    'days.csv': strToU8(serializeDaysCsv(userData, getTagLabel)),
    ...createTableFile(moodEntryTable, userData.moodEntries),
    ...createTableFile(moodTagTable, userData.moodTags),
    ...createTableFile(habitTable, userData.habits),
    ...createTableFile(habitLogTable, userData.habitLogs),
    ...createTableFile(journalEntryTable, userData.journalEntries),
    ...createTableFile(insightTable, userData.insights),
    ...createTableFile(challengeTable, userData.challenges),
    ...createTableFile(healthDayTable, userData.healthDays),
    ...createTableFile(settingsTable, [userData.settings]),
  };
  // Level 0 stores the files: without a JIT, deflate blocks the JavaScript thread for seconds.
  return zipSync(files, { level: 0, mtime: now });
}

function createTableFile<Entity>(
  { name, columnNames, toRow }: BackupTable<Entity>,
  records: Entity[],
): Record<string, Uint8Array> {
  const rows = records.map(toRow).map((row) => columnNames.map((columnName) => row[columnName]));
  return { [`${name}.csv`]: strToU8(serializeCsv(columnNames, rows)) };
}
