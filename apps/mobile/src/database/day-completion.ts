import { areDueHabitsDone, getWritableHabits, type LocalDate } from '@mood-habit-journal/domain';
import { combineLatest, distinctUntilChanged, map, type Observable } from 'rxjs';
import type { Database } from './database';
import { observeHabitLogs } from './habit-logs';
import { observeHabits } from './habits';
import { observeMoodEntry } from './mood-entries';

/** Emits whether `date` has a mood, and no due habit that the user could still tick. */
export function observeIsDayComplete(
  database: Database,
  date: LocalDate,
  isPaid: boolean,
): Observable<boolean> {
  return combineLatest([
    observeMoodEntry(database, date),
    observeHabits(database),
    observeHabitLogs(database, { start: date, end: date }),
  ]).pipe(
    map(
      ([entry, habits, logs]) =>
        entry !== null && areDueHabitsDone(getWritableHabits(habits, isPaid), logs, date),
    ),
    distinctUntilChanged(),
  );
}
