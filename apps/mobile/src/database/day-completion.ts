import { areDueHabitsDone, getWritableHabits, type LocalDate } from '@mood-habit-journal/domain';
import type { Observable } from 'rxjs';
import type { Database } from './database';
import { fetchHabitLogs } from './habit-logs';
import { fetchHabits } from './habits';
import { habitLogTable } from './models/habit-log-table';
import { habitTable } from './models/habit-table';
import { moodEntryTable } from './models/mood-entry-table';
import { fetchMoodEntry } from './mood-entries';
import { observeTables } from './read-records';

/** Emits whether `date` has a mood, and no due habit that the user could still tick. */
export function observeIsDayComplete(
  database: Database,
  date: LocalDate,
  isPaid: boolean,
): Observable<boolean> {
  return observeTables(database, [moodEntryTable, habitTable, habitLogTable], async () => {
    if (!(await fetchMoodEntry(database, date))) {
      return false;
    }
    const habits = getWritableHabits(await fetchHabits(database), isPaid);
    const logs = await fetchHabitLogs(database, { start: date, end: date });
    return areDueHabitsDone(habits, logs, date);
  });
}
