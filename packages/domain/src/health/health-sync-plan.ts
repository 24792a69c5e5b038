import { addDays, type DateRange, getTrailingRange, type LocalDate } from '../local-date';

/** Every sync reads these days again. If they hold no data, the connection turns off. */
const RECENT_HEALTH_DAY_COUNT = 30;
/** Bounds one query's result: a watch records about 25 sleep samples a night. */
const MAX_QUERY_DAY_COUNT = 365;

export function getRecentHealthRange(today: LocalDate): DateRange {
  return getTrailingRange(today, RECENT_HEALTH_DAY_COUNT);
}

/** Each range adjoins the days that are stored before it, so an interrupted sync leaves no gap. */
interface HealthSyncPlan {
  /** From the latest stored day to the recent range, oldest first. */
  catchUpRanges: DateRange[];
  /** From the earliest synced day back to the earliest mood, newest first. */
  backfillRanges: DateRange[];
}

/** Returns the ranges that a sync must read in addition to `recentRange`. */
export function planHealthSync(
  recentRange: DateRange,
  storedRange: DateRange | null,
  earliestMoodDate: LocalDate | null,
): HealthSyncPlan {
  const earliestSyncedDate =
    storedRange && storedRange.start < recentRange.start ? storedRange.start : recentRange.start;
  return {
    // `storedRange.end` is included, because that day was still in progress when it was read.
    catchUpRanges: storedRange
      ? splitRange({ start: storedRange.end, end: addDays(recentRange.start, -1) })
      : [],
    backfillRanges: earliestMoodDate
      ? splitRange({ start: earliestMoodDate, end: addDays(earliestSyncedDate, -1) }).reverse()
      : [],
  };
}

/** Returns no range if `range.start` is after `range.end`. */
function splitRange(range: DateRange): DateRange[] {
  const ranges: DateRange[] = [];
  for (let start = range.start; start <= range.end; start = addDays(start, MAX_QUERY_DAY_COUNT)) {
    const end = addDays(start, MAX_QUERY_DAY_COUNT - 1);
    ranges.push({ start, end: end < range.end ? end : range.end });
  }
  return ranges;
}
