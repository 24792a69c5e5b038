import {
  buildHealthDays,
  type DateRange,
  getHealthSampleRange,
  getRecentHealthRange,
  type HealthDay,
  type LocalDate,
  planHealthSync,
  toLocalDate,
} from '@mood-habit-journal/domain';
import type { Database } from '../../database/database';
import { saveHealthConnection, updateHealthTimeZone } from '../../database/health-connection';
import { fetchStoredHealthRange, saveHealthDays } from '../../database/health-days';
import type { HealthSource } from '../../services/health-source';

interface HealthSyncOptions {
  now: Date;
  earliestMoodDate: LocalDate | null;
  /** Also reads the stored days again. */
  isFullSync: boolean;
  signal: AbortSignal;
}

export async function readHealthDays(
  healthSource: HealthSource,
  range: DateRange,
  now: Date,
): Promise<HealthDay[]> {
  const samples = await healthSource.readSamples(getHealthSampleRange(range));
  return buildHealthDays(samples, range, now.getTime());
}

/** Stores the recent days and the missing ones, or turns health off if nothing can be read. */
export async function syncHealthDays(
  database: Database,
  healthSource: HealthSource,
  { now, earliestMoodDate, isFullSync, signal }: HealthSyncOptions,
): Promise<void> {
  async function syncRanges(ranges: DateRange[]): Promise<void> {
    for (const range of ranges) {
      if (signal.aborted) {
        return;
      }
      await saveHealthDays(database, range, await readHealthDays(healthSource, range, now));
    }
  }

  // The phone's own backup restores `healthEnabled`, and a query before the request can crash.
  if (!healthSource.isAvailable || !(await healthSource.hasRequestedAccess())) {
    return saveHealthConnection(database, { healthEnabled: false, problem: 'notRequested' });
  }
  const recentRange = getRecentHealthRange(toLocalDate(now));
  const recentDays = await readHealthDays(healthSource, recentRange, now);
  if (signal.aborted) {
    return;
  }
  if (recentDays.length === 0) {
    return saveHealthConnection(database, { healthEnabled: false, problem: 'noData' });
  }
  const storedRange = isFullSync ? null : await fetchStoredHealthRange(database);
  const plan = planHealthSync(recentRange, storedRange, earliestMoodDate);
  const { startDate } = await updateHealthTimeZone(database, now, storedRange);
  const currentZoneDays = recentDays.filter(({ date }) => startDate === null || date >= startDate);
  await syncRanges(plan.catchUpRanges);
  // Storing the recent days after an incomplete catch-up would hide the gap from the next sync.
  if (!signal.aborted) {
    await saveHealthDays(database, recentRange, currentZoneDays);
    await syncRanges(plan.backfillRanges);
  }
}
