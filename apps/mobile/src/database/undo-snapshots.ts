import type { Settings } from '@mood-habit-journal/domain';
import { Q } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';
import { encodeSaveAll, type SqlStatement } from './bulk-write';
import type { Database } from './database';
import { type DeviceValue, fetchDeviceValue } from './device-values';
import { challengeTable } from './models/challenge-table';
import { deviceValueTable } from './models/device-value-table';
import { habitLogTable } from './models/habit-log-table';
import { habitTable } from './models/habit-table';
import { journalEntryTable } from './models/journal-entry-table';
import { moodEntryTable } from './models/mood-entry-table';
import { moodTagTable } from './models/mood-tag-table';
import { observeTables } from './read-records';
import { ALL_TABLES } from './schema';

export interface UndoSnapshot {
  /** The replaced data in the backup format, which stays readable after an app update. */
  backupJson: string;
  /** The settings that the restore applied. */
  restoredSettings: Settings;
}

/** Oldest first. */
const UNDO_SNAPSHOTS: DeviceValue<UndoSnapshot[]> = { key: 'undoSnapshots', defaultValue: [] };
const DELETE_SNAPSHOTS_SQL = `delete from ${deviceValueTable.name} where id = '${UNDO_SNAPSHOTS.key}'`;

// Every save is an INSERT. Insights, health days and completed challenges are background writes.
const USER_EDIT_EVENTS = [
  ...[moodEntryTable, moodTagTable, habitTable, habitLogTable, journalEntryTable].flatMap(
    ({ name }) => [`insert on ${name}`, `delete on ${name}`],
  ),
  `insert on ${challengeTable.name} when new.state <> 'completed'`,
];

export function fetchUndoSnapshots(database: Database): Promise<UndoSnapshot[]> {
  return fetchDeviceValue(database, UNDO_SNAPSHOTS);
}

export function observeCanUndoRestore(database: Database): Observable<boolean> {
  const query = database.get(deviceValueTable.name).query(Q.where('id', UNDO_SNAPSHOTS.key));
  return observeTables(database, ALL_TABLES, async () => (await query.fetchCount()) > 0);
}

/**
 * Stores `snapshots` until the next user edit, so these statements must end their transaction.
 * Triggers delete the snapshots atomically with the edit: after a crash, Undo cannot revert it.
 */
export async function encodeSaveUndoSnapshots(snapshots: UndoSnapshot[]): Promise<SqlStatement[]> {
  if (snapshots.length === 0) {
    return [[DELETE_SNAPSHOTS_SQL, []]];
  }
  return [
    ...(await encodeSaveAll(deviceValueTable, [{ key: UNDO_SNAPSHOTS.key, value: snapshots }])),
    ...USER_EDIT_EVENTS.map((event): SqlStatement => [
      `create trigger if not exists "expire undo after ${event}" after ${event} begin ${DELETE_SNAPSHOTS_SQL}; end`,
      [],
    ]),
  ];
}
