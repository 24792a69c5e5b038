import type { DateRange, LocalDate } from '../local-date';
import type { Habit, HabitLog } from './habit';
import { listHabitDays } from './habit-days';

export interface CompletionRate {
  doneDayCount: number;
  scheduledDayCount: number;
  /** `doneDayCount` divided by `scheduledDayCount`, from 0 to 1. */
  ratio: number;
}

/** Returns null if `range` has no scheduled day up to `today`. An undone `today` is not counted. */
export function calculateCompletionRate(
  habit: Habit,
  logs: HabitLog[],
  range: DateRange,
  today: LocalDate,
): CompletionRate | null {
  const days = listHabitDays(habit, logs, range, today);
  const doneDayCount = days.filter((day) => day.status === 'done').length;
  const scheduledDayCount = doneDayCount + days.filter((day) => day.status === 'missed').length;
  if (scheduledDayCount === 0) {
    return null;
  }
  return { doneDayCount, scheduledDayCount, ratio: doneDayCount / scheduledDayCount };
}
