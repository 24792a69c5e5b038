import type { DateRange, LocalDate } from '../local-date';
import type { Habit, HabitLog } from './habit';
import { listHabitDays } from './habit-days';

export interface StreakSegment {
  /** The done days of the range that follow its last missed day. */
  doneDayCount: number;
  /** True if days before the range can add to the streak. */
  hasEarlierDays: boolean;
}

/**
 * Returns the part of the current streak that lies in `range`, so that a caller can read logs
 * backward one range at a time and stop at the first missed day.
 */
export function calculateStreakSegment(
  habit: Habit,
  logs: HabitLog[],
  range: DateRange,
  today: LocalDate,
): StreakSegment {
  const days = listHabitDays(habit, logs, range, today);
  const lastMissedIndex = days.findLastIndex((day) => day.status === 'missed');
  return {
    doneDayCount: days.slice(lastMissedIndex + 1).filter((day) => day.status === 'done').length,
    hasEarlierDays: lastMissedIndex === -1 && habit.startDate < range.start,
  };
}

/** Returns the number of consecutive scheduled days done. An undone `today` does not break it. */
export function calculateStreak(habit: Habit, logs: HabitLog[], today: LocalDate): number {
  const range = { start: habit.startDate, end: today };
  return calculateStreakSegment(habit, logs, range, today).doneDayCount;
}

/** Returns the longest streak from `habit.startDate` to `today`. */
export function calculateBestStreak(habit: Habit, logs: HabitLog[], today: LocalDate): number {
  const range = { start: habit.startDate, end: today };
  let bestStreak = 0;
  let streak = 0;
  for (const { status } of listHabitDays(habit, logs, range, today)) {
    if (status === 'done') {
      streak += 1;
      bestStreak = Math.max(bestStreak, streak);
    } else if (status === 'missed') {
      streak = 0;
    }
  }
  return bestStreak;
}
