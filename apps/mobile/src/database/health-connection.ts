import {
  type DateRange,
  type HealthTimeZone,
  type LocalDate,
  resolveHealthTimeZone,
} from '@mood-habit-journal/domain';
import { Q } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';
import type { Database } from './database';
import {
  type DeviceValue,
  fetchDeviceValue,
  prepareSaveDeviceValue,
  saveDeviceValue,
} from './device-values';
import { fetchStoredHealthRange } from './health-days';
import { deviceValueTable } from './models/device-value-table';
import { healthDayTable } from './models/health-day-table';
import { moodEntryTable } from './models/mood-entry-table';
import { settingsTable } from './models/settings-table';
import { fetchRecords, observeTables } from './read-records';
import { fetchSettings } from './settings';
import { prepareSave, writeChanges } from './write-records';

/** The reason for which the app, rather than the user, turned the connection off. */
type HealthProblem = 'noData' | 'notRequested';

interface HealthStatus {
  problem: HealthProblem | null;
  hasStoredDays: boolean;
}

const HEALTH_PROBLEM: DeviceValue<HealthProblem | null> = {
  key: 'healthProblem',
  defaultValue: null,
};

const HEALTH_TIME_ZONE: DeviceValue<HealthTimeZone | null> = {
  key: 'healthTimeZone',
  defaultValue: null,
};

export function saveHealthConnection(
  database: Database,
  { healthEnabled, problem }: { healthEnabled: boolean; problem?: HealthProblem },
): Promise<void> {
  return writeChanges(database, async () => [
    prepareSave(database, settingsTable, { ...(await fetchSettings(database)), healthEnabled }),
    prepareSaveDeviceValue(database, HEALTH_PROBLEM, problem ?? null),
  ]);
}

export async function updateHealthTimeZone(
  database: Database,
  now: Date,
  storedRange: DateRange | null,
): Promise<HealthTimeZone> {
  const previous = await fetchDeviceValue(database, HEALTH_TIME_ZONE);
  const timeZone = resolveHealthTimeZone(previous, now.getTimezoneOffset(), storedRange);
  if (timeZone !== previous) {
    await saveDeviceValue(database, HEALTH_TIME_ZONE, timeZone);
  }
  return timeZone;
}

export function observeHealthStatus(database: Database): Observable<HealthStatus> {
  return observeTables(database, [deviceValueTable, healthDayTable], async () => ({
    problem: await fetchDeviceValue(database, HEALTH_PROBLEM),
    hasStoredDays: (await fetchStoredHealthRange(database)) !== null,
  }));
}

export function observeEarliestMoodDate(database: Database): Observable<LocalDate | null> {
  return observeTables(database, [moodEntryTable], async () => {
    const [entry] = await fetchRecords(database, moodEntryTable, Q.sortBy('date'), Q.take(1));
    return entry?.date ?? null;
  });
}
