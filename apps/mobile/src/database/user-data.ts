import {
  isEmptyDiary,
  parseBackup,
  resolveRestoredSettings,
  resolveRevertedSettings,
  serializeBackup,
  toLocalDate,
  type UserData,
  type UserRecords,
} from '@mood-habit-journal/domain';
import { Q } from '@nozbe/watermelondb';
import { encodeResetBackupReminder } from './backup-status';
import { encodeDeleteAll, encodeSaveAll, type SqlStatement, writeStatements } from './bulk-write';
import type { Database } from './database';
import { settingsTable } from './models/settings-table';
import { fetchRecords } from './read-records';
import { ALL_TABLES } from './schema';
import { fetchSettings } from './settings';
import { encodeSaveUndoSnapshots, fetchUndoSnapshots } from './undo-snapshots';
import { encodeSaveUserRecords, USER_RECORD_TABLES } from './user-record-tables';

/** Returns a consistent snapshot: no write runs between the reads of two tables. */
export function fetchUserData(database: Database): Promise<UserData> {
  return database.read(() => fetchAllTables(database));
}

/** Replaces every record with `backup` in one transaction, and keeps the old data for Undo. */
export function restoreUserData(database: Database, backup: UserData, now: Date): Promise<void> {
  return writeStatements(database, async () => {
    const currentData = await fetchAllTables(database);
    const settings = resolveRestoredSettings(backup.settings, currentData.settings);
    // After several restores in a row, only the oldest snapshot holds data that is in no file.
    const snapshots = (await fetchUndoSnapshots(database)).slice(0, 1);
    if (!isEmptyDiary(currentData)) {
      snapshots.push({ backupJson: serializeBackup(currentData, now), restoredSettings: settings });
    }
    return [
      ...(await encodeReplacement({ ...backup, settings })),
      ...(await encodeResetBackupReminder(toLocalDate(now))),
      ...(await encodeSaveUndoSnapshots(snapshots)),
    ];
  });
}

/** Reinstates the data that the last restore replaced. Rejects if the user has edited since. */
export function undoRestore(database: Database): Promise<void> {
  return writeStatements(database, async () => {
    const snapshots = await fetchUndoSnapshots(database);
    const snapshot = snapshots.at(-1);
    if (!snapshot) {
      throw new Error('undoRestore requires an undo snapshot, found none');
    }
    const replacedData = parseBackup(new TextEncoder().encode(snapshot.backupJson));
    const settings = resolveRevertedSettings(
      replacedData.settings,
      snapshot.restoredSettings,
      await fetchSettings(database),
    );
    return [
      ...(await encodeReplacement({ ...replacedData, settings })),
      ...(await encodeSaveUndoSnapshots(snapshots.slice(0, -1))),
    ];
  });
}

/** Empties every table, and leaves no deleted text in the database file or its write-ahead log. */
export async function deleteAllData(database: Database): Promise<void> {
  await writeStatements(database, () => ALL_TABLES.map(encodeDeleteAll));
  // secure_delete has zeroed the pages, so the first checkpoint suffices even if VACUUM fails.
  await database.adapter.unsafeExecute({
    sqlString: 'pragma wal_checkpoint(truncate); vacuum; pragma wal_checkpoint(truncate);',
  });
}

async function fetchAllTables(database: Database): Promise<UserData> {
  const fetchTable = <Key extends keyof UserRecords>(
    key: Key,
  ): Promise<UserRecords[Key][number][]> =>
    fetchRecords(database, USER_RECORD_TABLES[key], Q.sortBy('id'));
  return {
    moodEntries: await fetchTable('moodEntries'),
    moodTags: await fetchTable('moodTags'),
    habits: await fetchTable('habits'),
    habitLogs: await fetchTable('habitLogs'),
    journalEntries: await fetchTable('journalEntries'),
    insights: await fetchTable('insights'),
    challenges: await fetchTable('challenges'),
    healthDays: await fetchTable('healthDays'),
    settings: await fetchSettings(database),
  };
}

async function encodeReplacement(userData: UserData): Promise<SqlStatement[]> {
  return [
    ...Object.values(USER_RECORD_TABLES).map(encodeDeleteAll),
    ...(await encodeSaveUserRecords(userData)),
    ...(await encodeSaveAll(settingsTable, [userData.settings])),
  ];
}
