import { addDays, type DateRange, listDates, type LocalDate } from '../local-date';
import type { HealthDay } from './health-day';
import { calculateSleepMinutesByDate, type SleepSample } from './sleep-minutes';

export interface HealthSamples {
  /** At most one total per date, already deduplicated across sources. */
  stepTotals: { date: LocalDate; steps: number }[];
  sleepSamples: SleepSample[];
}

/** Returns the range of samples that `buildHealthDays` needs: a night crosses each bound. */
export function getHealthSampleRange(range: DateRange): DateRange {
  return { start: addDays(range.start, -1), end: addDays(range.end, 1) };
}

/** Returns the days of `range` that have steps or sleep, in ascending order. */
export function buildHealthDays(
  samples: HealthSamples,
  range: DateRange,
  syncedAt: number,
): HealthDay[] {
  // HealthKit prorates a sample that spans midnight, so a total can be fractional.
  const stepsByDate = new Map(
    samples.stepTotals.map(({ date, steps }) => [date, Math.round(steps)]),
  );
  const sleepMinutesByDate = calculateSleepMinutesByDate(samples.sleepSamples);
  return listDates(range)
    .filter((date) => stepsByDate.has(date) || sleepMinutesByDate.has(date))
    .map((date) => ({
      date,
      steps: stepsByDate.get(date) ?? null,
      sleepMinutes: sleepMinutesByDate.get(date) ?? null,
      syncedAt,
    }));
}

/**
 * Returns the days to write after reading `readDays`. A null measurement keeps its stored value,
 * because a revoked permission also reads as null.
 */
export function getChangedHealthDays(storedDays: HealthDay[], readDays: HealthDay[]): HealthDay[] {
  const storedDaysByDate = new Map(storedDays.map((day) => [day.date, day]));
  return readDays.flatMap((readDay) => {
    const storedDay = storedDaysByDate.get(readDay.date);
    const steps = readDay.steps ?? storedDay?.steps ?? null;
    const sleepMinutes = readDay.sleepMinutes ?? storedDay?.sleepMinutes ?? null;
    const isUnchanged = steps === storedDay?.steps && sleepMinutes === storedDay.sleepMinutes;
    return isUnchanged ? [] : [{ ...readDay, steps, sleepMinutes }];
  });
}
