import { DAYS_PER_WEEK, getWeekday, type LocalDate } from '../local-date';
import type { Habit, HabitLog } from './habit';

export type HabitDayStatus = 'done' | 'missed' | 'unscheduled';

/** Returns whether the checklist offers `habit` on `date`, which may precede `habit.startDate`. */
export function isHabitDue(habit: Habit, date: LocalDate): boolean {
  const { scheduleHistory } = habit;
  const { weekdays } = scheduleHistory.findLast(({ start }) => start <= date) ?? scheduleHistory[0];
  // A daily schedule avoids `getWeekday`, which parses `date`.
  return weekdays.length === DAYS_PER_WEEK || weekdays.includes(getWeekday(date));
}

/** Returns whether `date` counts toward the streaks, rates and mood gap of `habit`. */
export function isHabitScheduled(habit: Habit, date: LocalDate): boolean {
  return date >= habit.startDate && isHabitDue(habit, date);
}

/** `log` is the log of `habit` on `date`, if there is one. */
export function getHabitDayStatus(
  habit: Habit,
  date: LocalDate,
  log: HabitLog | undefined,
): HabitDayStatus {
  if (log?.skipped || !isHabitScheduled(habit, date)) {
    return 'unscheduled';
  }
  return log?.done ? 'done' : 'missed';
}
