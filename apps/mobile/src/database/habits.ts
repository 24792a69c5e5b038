import type { Habit } from '@mood-habit-journal/domain';
import { Q } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';
import type { Database } from './database';
import { habitTable } from './models/habit-table';
import { fetchRecords, observeTables } from './read-records';

/** Returns active and archived habits, ordered by `sort`. */
export function fetchHabits(database: Database): Promise<Habit[]> {
  return fetchRecords(database, habitTable, Q.sortBy('sort'));
}

export function observeHabits(database: Database): Observable<Habit[]> {
  return observeTables(database, [habitTable], () => fetchHabits(database));
}
