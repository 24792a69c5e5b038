import {
  type DateRange,
  getMonthRange,
  getTrailingRange,
  listDates,
  type LocalDate,
} from '../local-date';
import type { MoodEntry, MoodScore } from '../mood';

const HEATMAP_DAY_COUNT = 28;

export interface HeatmapCell {
  date: LocalDate;
  /** Null on an unlogged day. */
  score: MoodScore | null;
}

export function getHeatmapRange(today: LocalDate): DateRange {
  return getTrailingRange(today, HEATMAP_DAY_COUNT);
}

/** Returns the months back to that of `earliestDate`, newest first. The first ends on `today`. */
export function listCalendarMonths(earliestDate: LocalDate, today: LocalDate): DateRange[] {
  const months = [{ start: getMonthRange(today).start, end: today }];
  let month = getMonthRange(today, -1);
  while (month.end >= earliestDate) {
    months.push(month);
    month = getMonthRange(month.start, -1);
  }
  return months;
}

/** Returns one cell for each date of `range`, oldest first. */
export function buildHeatmapCells(
  entries: Pick<MoodEntry, 'date' | 'score'>[],
  range: DateRange,
): HeatmapCell[] {
  const scoresByDate = new Map(entries.map(({ date, score }) => [date, score]));
  return listDates(range).map((date) => ({ date, score: scoresByDate.get(date) ?? null }));
}
