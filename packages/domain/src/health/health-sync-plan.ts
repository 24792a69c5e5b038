import { addDays, type DateRange, getTrailingRange, type LocalDate } from '../local-date';

/** Every sync reads these days again. If they hold no data, the connection turns off. */
export const RECENT_HEALTH_DAY_COUNT = 30;
/** Bounds one query's result: a watch records about 25 sleep samples a night. */
const MAX_QUERY_DAY_COUNT = 365;

export function getRecentHealthRange(today: LocalDate): DateRange {
  return getTrailingRange(today, RECENT_HEALTH_DAY_COUNT);
}

/**
 * Returns the ranges between `latestStoredDate` and the recent range, oldest first, so that an
 * interrupted sync resumes from the new latest stored date.
 */
export function planHealthCatchUp(latestStoredDate: LocalDate, today: LocalDate): DateRange[] {
  // `latestStoredDate` was still in progress when it was read.
  return splitRange({
    start: latestStoredDate,
    end: addDays(getRecentHealthRange(today).start, -1),
  });
}

/**
 * Returns the ranges between `earliestMoodDate` and `earliestSyncedDate`, newest first, so that an
 * interrupted sync resumes from the new earliest stored date.
 */
export function planHealthBackfill(
  earliestMoodDate: LocalDate,
  earliestSyncedDate: LocalDate,
): DateRange[] {
  return splitRange({ start: earliestMoodDate, end: addDays(earliestSyncedDate, -1) }).reverse();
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
