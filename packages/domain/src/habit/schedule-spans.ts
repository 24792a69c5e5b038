import {
  addDays,
  countDaysBetween,
  type DateRange,
  DAYS_PER_WEEK,
  getWeekday,
  type Weekday,
  WEEKDAYS,
} from '../local-date';
import type { Habit } from './habit';

/** Consecutive days with one schedule. */
export interface ScheduleSpan extends DateRange {
  weekdays: Weekday[];
  scheduledDayCount: number;
}

/** Splits the days of `range` from `habit.startDate` on at each schedule change. Newest first. */
export function listScheduleSpans(habit: Habit, range: DateRange): ScheduleSpan[] {
  const firstDate = habit.startDate > range.start ? habit.startDate : range.start;
  const spans: ScheduleSpan[] = [];
  let end = range.end;
  for (const period of [...habit.scheduleHistory].reverse()) {
    const coversFirstDate = period === habit.scheduleHistory[0] || period.start < firstDate;
    const start = coversFirstDate ? firstDate : period.start;
    if (start <= end) {
      const { weekdays } = period;
      const scheduledDayCount = countWeekdays({ start, end }, weekdays);
      spans.push({ start, end, weekdays, scheduledDayCount });
      end = addDays(start, -1);
    }
  }
  return spans;
}

function countWeekdays({ start, end }: DateRange, weekdays: Weekday[]): number {
  const dayCount = countDaysBetween(start, end) + 1;
  const startWeekday = getWeekday(start);
  return WEEKDAYS.filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => (weekday - startWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK)
    .reduce((sum, firstIndex) => sum + Math.ceil((dayCount - firstIndex) / DAYS_PER_WEEK), 0);
}
