import type { UserRecords } from '@mood-habit-journal/domain';
import { encodeSaveAll, type SqlStatement } from './bulk-write';
import type { Table } from './define-table';
import { challengeTable } from './models/challenge-table';
import { habitLogTable } from './models/habit-log-table';
import { habitTable } from './models/habit-table';
import { healthDayTable } from './models/health-day-table';
import { insightTable } from './models/insight-table';
import { journalEntryTable } from './models/journal-entry-table';
import { moodEntryTable } from './models/mood-entry-table';
import { moodTagTable } from './models/mood-tag-table';

export const USER_RECORD_TABLES: { [Key in keyof UserRecords]: Table<UserRecords[Key][number]> } = {
  moodEntries: moodEntryTable,
  moodTags: moodTagTable,
  habits: habitTable,
  habitLogs: habitLogTable,
  journalEntries: journalEntryTable,
  insights: insightTable,
  challenges: challengeTable,
  healthDays: healthDayTable,
};

const USER_RECORD_KEYS = Object.keys(USER_RECORD_TABLES) as (keyof UserRecords)[];

export async function encodeSaveUserRecords(
  records: Partial<UserRecords>,
): Promise<SqlStatement[]> {
  const statements: SqlStatement[] = [];
  for (const key of USER_RECORD_KEYS) {
    statements.push(...(await encodeSaveAll<unknown>(USER_RECORD_TABLES[key], records[key] ?? [])));
  }
  return statements;
}
