import { DEFAULT_SETTINGS, type Settings } from '@mood-habit-journal/domain';
import type { Observable } from 'rxjs';
import type { Database } from './database';
import { settingsTable } from './models/settings-table';
import { fetchRecords, observeTables } from './read-records';
import { type Change, prepareSave, writeChanges } from './write-records';

export async function fetchSettings(database: Database): Promise<Settings> {
  const [settings] = await fetchRecords(database, settingsTable);
  return settings ?? DEFAULT_SETTINGS;
}

export function observeSettings(database: Database): Observable<Settings> {
  return observeTables(database, [settingsTable], () => fetchSettings(database));
}

export async function prepareUpdateSettings(
  database: Database,
  changes: Partial<Settings>,
): Promise<Change> {
  const settings = await fetchSettings(database);
  return prepareSave(database, settingsTable, { ...settings, ...changes });
}

export function updateSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  return writeChanges(database, async () => [await prepareUpdateSettings(database, changes)]);
}
