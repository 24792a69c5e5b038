import { type DateRange, listDates, type LocalDate } from '../local-date';
import type { Habit, HabitLog } from './habit';
import { getHabitDayStatus, type HabitDayStatus } from './habit-schedule';

export interface HabitDay {
  date: LocalDate;
  /** 'pending' is a scheduled day that is not over: `today` while undone, or a later day. */
  status: HabitDayStatus | 'pending';
}

/** Returns each day of `range` in ascending order. Ignores the `logs` of other habits. */
export function listHabitDays(
  habit: Habit,
  logs: HabitLog[],
  range: DateRange,
  today: LocalDate,
): HabitDay[] {
  const logsByDate = new Map(
    logs.filter((log) => log.habitId === habit.id).map((log) => [log.date, log]),
  );
  return listDates(range).map((date) => {
    const status = getHabitDayStatus(habit, date, date <= today ? logsByDate.get(date) : undefined);
    return { date, status: status === 'missed' && date >= today ? 'pending' : status };
  });
}
