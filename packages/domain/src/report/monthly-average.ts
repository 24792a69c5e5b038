import { roundToTenth } from '../analysis';
import { calculateMean } from '../analysis/score-summary';
import { type DateRange, isInRange, type LocalDate } from '../local-date';
import type { UserRecords } from '../user-data';

/** Mood is rounded to one decimal place; sleep (in minutes) and steps to integers. */
export interface MonthlyAverage {
  metric: 'mood' | 'sleep' | 'steps';
  mean: number | null;
  previousMean: number | null;
  /** The difference of the unrounded means. Null unless both exist. */
  change: number | null;
}

/** Returns the averages of mood, and of each health metric that either month has a value for. */
export function compareAverages(
  { moodEntries, healthDays }: Pick<UserRecords, 'moodEntries' | 'healthDays'>,
  month: DateRange,
  previousMonth: DateRange,
): MonthlyAverage[] {
  function compareMetric<TRecord extends { date: LocalDate }>(
    metric: MonthlyAverage['metric'],
    records: TRecord[],
    getValue: (record: TRecord) => number | null,
  ): MonthlyAverage {
    const roundValue = metric === 'mood' ? roundToTenth : roundToInteger;
    const mean = calculateRangeMean(records, getValue, month);
    const previousMean = calculateRangeMean(records, getValue, previousMonth);
    return {
      metric,
      mean: mean === null ? null : roundValue(mean),
      previousMean: previousMean === null ? null : roundValue(previousMean),
      change: mean === null || previousMean === null ? null : roundValue(mean - previousMean),
    };
  }

  const healthAverages = [
    compareMetric('sleep', healthDays, (day) => day.sleepMinutes),
    compareMetric('steps', healthDays, (day) => day.steps),
  ].filter(({ mean, previousMean }) => mean !== null || previousMean !== null);
  return [compareMetric('mood', moodEntries, (entry) => entry.score), ...healthAverages];
}

function calculateRangeMean<TRecord extends { date: LocalDate }>(
  records: TRecord[],
  getValue: (record: TRecord) => number | null,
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
