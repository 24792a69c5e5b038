import { type Habit, type HabitLog, isHabitDue } from '../habit';
import { addDays, listDates, type LocalDate, toLocalDate, toLocalInstant } from '../local-date';
import { parseReminderTime } from './reminder-time';

/** iOS silently drops further requests. At three reminders a day, 64 span exactly three weeks. */
const MAX_PENDING_REQUEST_COUNT = 64;
const MAX_PLANNED_DAY_COUNT = 30;
/** iOS rejects a request whose instant has passed by the time that it is registered. */
const MIN_LEAD_TIME_MS = 5000;

/** Returns whether each of `habits` that is due on `date` is done or skipped in `logs`. */
export function areDueHabitsDone(habits: Habit[], logs: HabitLog[], date: LocalDate): boolean {
  const resolvedHabitIds = new Set(
    logs.filter((log) => log.date === date && (log.done || log.skipped)).map((log) => log.habitId),
  );
  return habits.every((habit) => !isHabitDue(habit, date) || resolvedHabitIds.has(habit.id));
}

/**
 * Returns the upcoming reminders as ascending epoch milliseconds, without those of
 * `completedDate`. Each is a request of its own, because a repeating trigger cannot skip a day.
 */
export function planReminderTimestamps(
  times: string[],
  now: Date,
  completedDate: LocalDate | null,
): number[] {
  const today = toLocalDate(now);
  const timesOfDay = times.map(parseReminderTime);
  const timestamps = listDates({ start: today, end: addDays(today, MAX_PLANNED_DAY_COUNT) })
    .filter((date) => date !== completedDate)
    .flatMap((date) =>
      timesOfDay.map(({ hour, minute }) => toLocalInstant(date, hour, minute).getTime()),
    )
    .filter((timestamp) => timestamp >= now.getTime() + MIN_LEAD_TIME_MS);
  // A time that daylight saving skips resolves to the next hour, which may have a reminder too.
  return [...new Set(timestamps)].sort((a, b) => a - b).slice(0, MAX_PENDING_REQUEST_COUNT);
}
