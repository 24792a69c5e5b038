import { calculateBestStreak, type Habit, type HabitLog } from '../habit';
import type { DatedScore } from '../analysis';
import type { DateRange } from '../local-date';

export interface HabitStreak {
  habit: Habit;
  dayCount: number;
}

/** Returns the most logged days in a row. `days` must be consecutive. */
export function calculateLongestCheckInStreak(days: DatedScore[]): number {
  let longestStreak = 0;
  let streak = 0;
  for (const { score } of days) {
    streak = score === null ? 0 : streak + 1;
    longestStreak = Math.max(longestStreak, streak);
  }
  return longestStreak;
}

/** Returns the longest streak of any habit, counting only days in `range`; null if none was done. */
export function findLongestHabitStreak(
  habits: Habit[],
  logs: HabitLog[],
  range: DateRange,
): HabitStreak | null {
  const streaks = habits.map((habit) => {
    const startDate = habit.startDate > range.start ? habit.startDate : range.start;
    return { habit, dayCount: calculateBestStreak({ ...habit, startDate }, logs, range.end) };
  });
  return (
    streaks.sort((a, b) => b.dayCount - a.dayCount).find(({ dayCount }) => dayCount > 0) ?? null
  );
}
