import {
  addDays,
  applyHabitInput,
  createHabit,
  getActiveHabits,
  type Habit,
  type HabitInput,
  toLocalDate,
} from '@mood-habit-journal/domain';
import { Q } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';
import type { Database } from './database';
import { fetchLogsOfHabit } from './habit-logs';
import { habitLogTable } from './models/habit-log-table';
import { habitTable } from './models/habit-table';
import { fetchRecords, observeTables } from './read-records';
import { prepareDelete, prepareSave, writeChanges } from './write-records';

/** Returns active and archived habits, ordered by `sort`. */
export function fetchHabits(database: Database): Promise<Habit[]> {
  return fetchRecords(database, habitTable, Q.sortBy('sort'));
}

export function observeHabits(database: Database): Observable<Habit[]> {
  return observeTables(database, [habitTable], () => fetchHabits(database));
}

/** Edits the habit with `habitId`, or adds it at the end of the list. */
export function saveHabit(
  database: Database,
  habitId: string,
  input: HabitInput,
  now: Date,
): Promise<void> {
  return writeChanges(database, async () => {
    const habits = await fetchHabits(database);
    const storedHabit = habits.find((habit) => habit.id === habitId);
    if (!storedHabit) {
      const sort = (habits.at(-1)?.sort ?? -1) + 1;
      return [prepareSave(database, habitTable, createHabit(input, habitId, sort, now))];
    }
    const today = toLocalDate(now);
    const [todayLog] = await fetchLogsOfHabit(database, habitId, { start: today, end: today });
    // A day that was done before the habit was archived stays in its streak.
    const effectiveDate = input.archived && todayLog?.done ? addDays(today, 1) : today;
    return [prepareSave(database, habitTable, applyHabitInput(storedHabit, input, effectiveDate))];
  });
}

/** Moves an active habit by `offset` positions among the active habits. */
export function moveHabit(database: Database, habitId: string, offset: number): Promise<void> {
  return writeChanges(database, async () => {
    const habits = await fetchHabits(database);
    const activeHabits = getActiveHabits(habits);
    const index = activeHabits.findIndex((habit) => habit.id === habitId);
    if (index === -1) {
      throw new Error(`No active habit has the id ${habitId}`);
    }
    const movedHabits = activeHabits.splice(index, 1);
    activeHabits.splice(Math.max(index + offset, 0), 0, ...movedHabits);
    // Renumbers instead of swapping: restored habits can share a `sort` value.
    return [...activeHabits, ...habits.filter((habit) => habit.archived)].flatMap((habit, sort) =>
      habit.sort === sort ? [] : [prepareSave(database, habitTable, { ...habit, sort })],
    );
  });
}

/** Deletes the habit and its logs in one transaction. */
export function deleteHabit(database: Database, habitId: string): Promise<void> {
  return writeChanges(database, async () => [
    ...(await prepareDelete(database, habitLogTable, Q.where('habit_id', habitId))),
    ...(await prepareDelete(database, habitTable, Q.where('id', habitId))),
  ]);
}
