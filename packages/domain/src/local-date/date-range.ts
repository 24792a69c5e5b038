import {
  addDays,
  countDaysBetween,
  createLocalDate,
  getDateParts,
  getWeekday,
  type LocalDate,
} from './local-date';
import { DAYS_PER_WEEK } from './time-units';

/** Both bounds are inclusive. */
export interface DateRange {
  start: LocalDate;
  end: LocalDate;
}

export function isInRange(date: LocalDate, range: DateRange): boolean {
  return date >= range.start && date <= range.end;
}

/** Returns every date of `range` in ascending order. */
export function listDates(range: DateRange): LocalDate[] {
  const dayCount = countDaysBetween(range.start, range.end) + 1;
  const dates: LocalDate[] = [];
  for (let date = range.start; dates.length < dayCount; date = getNextDate(date)) {
    dates.push(date);
  }
  return dates;
}

/** Every month has 28 days, so only a later day needs the slower calendar arithmetic. */
function getNextDate(date: LocalDate): LocalDate {
  const nextDay = Number(date.slice(8)) + 1;
  return nextDay <= 28 ? date.slice(0, 8) + String(nextDay).padStart(2, '0') : addDays(date, 1);
}

/** Returns the range of `dayCount` days whose last day is `end`. */
export function getTrailingRange(end: LocalDate, dayCount: number): DateRange {
  return { start: addDays(end, 1 - dayCount), end };
}

/** Returns the Monday-to-Sunday week that contains `date`. */
export function getWeekRange(date: LocalDate): DateRange {
  const daysUntilSunday = (DAYS_PER_WEEK - getWeekday(date)) % DAYS_PER_WEEK;
  return getTrailingRange(addDays(date, daysUntilSunday), DAYS_PER_WEEK);
}

/** Returns the calendar month that is `monthOffset` months after the one that contains `date`. */
export function getMonthRange(date: LocalDate, monthOffset = 0): DateRange {
  const { year, month } = getDateParts(date);
  return {
    start: createLocalDate(year, month + monthOffset, 1),
    end: createLocalDate(year, month + monthOffset + 1, 0),
  };
}

export function getYearRange(year: number): DateRange {
  return { start: createLocalDate(year, 1, 1), end: createLocalDate(year, 12, 31) };
}

/** Returns the range from the earliest to the latest of `records`, or null if there are none. */
export function findDateRange(records: { date: LocalDate }[]): DateRange | null {
  const dates = records.map(({ date }) => date);
  if (dates.length === 0) {
    return null;
  }
  return {
    start: dates.reduce((a, b) => (a < b ? a : b)),
    end: dates.reduce((a, b) => (a > b ? a : b)),
  };
}
