import { type DateRange, getChangedHealthDays, type HealthDay } from '@mood-habit-journal/domain';
import { Q } from '@nozbe/watermelondb';
import type { Database } from './database';
import { healthDayTable } from './models/health-day-table';
import { fetchRecords, whereDateInRange } from './read-records';
import { fetchSettings } from './settings';
import { prepareDelete, prepareSave, writeChanges } from './write-records';

export function fetchHealthDays(database: Database, range: DateRange): Promise<HealthDay[]> {
  return fetchRecords(database, healthDayTable, whereDateInRange(range));
}

/** Returns the range from the earliest to the latest stored day, or null if none is stored. */
export async function fetchStoredHealthRange(database: Database): Promise<DateRange | null> {
  const [[earliestDay], [latestDay]] = await Promise.all([
    fetchRecords(database, healthDayTable, Q.sortBy('date'), Q.take(1)),
    fetchRecords(database, healthDayTable, Q.sortBy('date', Q.desc), Q.take(1)),
  ]);
  return earliestDay && latestDay ? { start: earliestDay.date, end: latestDay.date } : null;
}

/** Merges `readDays` into the stored days of `range`, unless health was turned off meanwhile. */
export function saveHealthDays(
  database: Database,
  range: DateRange,
  readDays: HealthDay[],
): Promise<void> {
  return writeChanges(database, async () => {
    const { healthEnabled } = await fetchSettings(database);
    if (!healthEnabled) {
      return [];
    }
    const storedDays = await fetchHealthDays(database, range);
    return getChangedHealthDays(storedDays, readDays).map((day) =>
      prepareSave(database, healthDayTable, day),
    );
  });
}

export function deleteHealthDays(database: Database): Promise<void> {
  return writeChanges(database, () => prepareDelete(database, healthDayTable));
}
