import {
  type DateRange,
  type HealthTimeZone,
  resolveHealthTimeZone,
} from '@mood-habit-journal/domain';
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
import { observeTables } from './read-records';
import { prepareUpdateSettings } from './settings';
import { writeChanges } from './write-records';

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
    await prepareUpdateSettings(database, { healthEnabled }),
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
