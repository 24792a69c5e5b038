import {
  addDays,
  calculateStreakSegment,
  type DateRange,
  DAYS_PER_WEEK,
  getTrailingRange,
  type Habit,
  listScheduleSpans,
  type LocalDate,
  type ScheduleSpan,
  type StreakSegment,
  WEEKDAYS,
} from '@mood-habit-journal/domain';
import { Q } from '@nozbe/watermelondb';
import type { Database } from './database';
import { fetchLogsOfHabit } from './habit-logs';
import { habitLogTable } from './models/habit-log-table';

const FIRST_RANGE_DAY_COUNT = 4 * DAYS_PER_WEEK;
const RANGE_DAY_COUNT = 365;

/** Returns the part of the current streak before `date`. Only a range with a missed day is loaded. */
export async function fetchStreakBefore(
  database: Database,
  habit: Habit,
  date: LocalDate,
  dayCount = FIRST_RANGE_DAY_COUNT,
): Promise<number> {
  const range = getTrailingRange(addDays(date, -1), dayCount);
  const { doneDayCount, hasEarlierDays } =
    (await fetchUnbrokenSegment(database, habit, range)) ??
    calculateStreakSegment(habit, await fetchLogsOfHabit(database, habit.id, range), range, date);
  return hasEarlierDays
    ? doneDayCount + (await fetchStreakBefore(database, habit, range.start, RANGE_DAY_COUNT))
    : doneDayCount;
}

/** Returns what `calculateStreakSegment` would for a past `range`, or null if it has a missed day. */
export async function fetchUnbrokenSegment(
  database: Database,
  habit: Habit,
  range: DateRange,
): Promise<StreakSegment | null> {
  const spans = listScheduleSpans(habit, range).filter((span) => span.scheduledDayCount > 0);
  let doneDayCount = 0;
  for (const span of spans) {
    const { doneOrSkippedCount, skippedCount } = await countScheduledLogs(database, habit.id, span);
    if (doneOrSkippedCount < span.scheduledDayCount) {
      return null;
    }
    doneDayCount += doneOrSkippedCount - skippedCount;
  }
  return { doneDayCount, hasEarlierDays: habit.startDate < range.start };
}

async function countScheduledLogs(
  database: Database,
  habitId: string,
  { start, end, weekdays }: ScheduleSpan,
): Promise<{ doneOrSkippedCount: number; skippedCount: number }> {
  // For a daily habit this list is empty, and SQLite does not evaluate strftime.
  const unscheduledWeekdays = WEEKDAYS.filter((weekday) => !weekdays.includes(weekday));
  const sql = `
    select count(*) as doneOrSkippedCount, total(skipped) as skippedCount from ${habitLogTable.name}
    where habit_id = ? and date between ? and ? and (done or skipped)
      and cast(strftime('%w', date) as integer) not in (${unscheduledWeekdays.join()})`;
  const query = Q.unsafeSqlQuery(sql, [habitId, start, end]);
  const [row] = await database.get(habitLogTable.name).query(query).unsafeFetchRaw();
  return row;
}
