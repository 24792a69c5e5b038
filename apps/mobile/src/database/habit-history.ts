import type { Habit, HabitLog, LocalDate } from '@mood-habit-journal/domain';
import type { Observable } from 'rxjs';
import type { Database } from './database';
import { fetchLogsOfHabit } from './habit-logs';
import { habitLogTable } from './models/habit-log-table';
import { habitTable } from './models/habit-table';
import { fetchRecord, observeTables } from './read-records';

export interface HabitHistory {
  habit: Habit;
  /** From `habit.startDate` to today. */
  logs: HabitLog[];
}

/** Emits null if no habit has `habitId`. */
export function observeHabitHistory(
  database: Database,
  habitId: string,
  today: LocalDate,
): Observable<HabitHistory | null> {
  return observeTables(database, [habitTable, habitLogTable], async () => {
    const habit = await fetchRecord(database, habitTable, habitId);
    if (!habit) {
      return null;
    }
    const logs = await fetchLogsOfHabit(database, habitId, { start: habit.startDate, end: today });
    return { habit, logs };
  });
}
