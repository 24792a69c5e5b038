import { calculateMean, roundToTenth } from '../analysis';
import { type DateRange, isInRange, type LocalDate, MINUTES_PER_HOUR } from '../local-date';
import type { UserRecords } from '../user-data';

/** Mood and sleep (in hours) are rounded to one decimal place, and steps to an integer. */
export interface MonthlyAverage {
  metric: 'mood' | 'sleep' | 'steps';
  mean: number | null;
  previousMean: number | null;
  /** The difference of the unrounded means. Null unless both exist. */
  change: number | null;
}

/** Returns the averages of each metric that either month has a value for. */
export function compareAverages(
  { moodEntries, healthDays }: Pick<UserRecords, 'moodEntries' | 'healthDays'>,
  month: DateRange,
  previousMonth: DateRange,
): MonthlyAverage[] {
  function compareMetric<Entity extends { date: LocalDate }>(
    metric: MonthlyAverage['metric'],
    records: Entity[],
    getValue: (record: Entity) => number | null,
  ): MonthlyAverage {
    const roundValue = metric === 'steps' ? roundToInteger : roundToTenth;
    const mean = calculateRangeMean(records, getValue, month);
    const previousMean = calculateRangeMean(records, getValue, previousMonth);
    return {
      metric,
      mean: mean === null ? null : roundValue(mean),
      previousMean: previousMean === null ? null : roundValue(previousMean),
      change: mean === null || previousMean === null ? null : roundValue(mean - previousMean),
    };
  }

  return [
    compareMetric('mood', moodEntries, (entry) => entry.score),
    compareMetric('sleep', healthDays, ({ sleepMinutes }) =>
      sleepMinutes === null ? null : sleepMinutes / MINUTES_PER_HOUR,
    ),
    compareMetric('steps', healthDays, (day) => day.steps),
  ].filter(({ mean, previousMean }) => mean !== null || previousMean !== null);
}

function calculateRangeMean<Entity extends { date: LocalDate }>(
  records: Entity[],
  getValue: (record: Entity) => number | null,
  range: DateRange,
): number | null {
  const values = records
    .filter(({ date }) => isInRange(date, range))
    .map(getValue)
    .filter((value) => value !== null);
  return values.length > 0 ? calculateMean(values) : null;
}

function roundToInteger(value: number): number {
  // Adding 0 converts -0 to 0.
  return Math.round(value) + 0;
}
