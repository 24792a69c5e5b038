import { type Habit, sortHabits } from './habit';

export const FREE_HABIT_LIMIT = 5;

/** Returns the habits that are not archived, ordered by `sort`. */
export function getActiveHabits(habits: Habit[]): Habit[] {
  return sortHabits(habits).filter((habit) => !habit.archived);
}

/** Returns whether one more habit may be added or unarchived. */
export function canActivateHabit(habits: Habit[], isPaid: boolean): boolean {
  return isPaid || getActiveHabits(habits).length < FREE_HABIT_LIMIT;
}

/** Returns the active habits that can be ticked and edited, ordered by `sort`. */
export function getWritableHabits(habits: Habit[], isPaid: boolean): Habit[] {
  const activeHabits = getActiveHabits(habits);
  return isPaid ? activeHabits : activeHabits.slice(0, FREE_HABIT_LIMIT);
}

/** Returns the ids of the active habits that exceed the limit after a downgrade. */
export function getReadOnlyHabitIds(habits: Habit[], isPaid: boolean): Set<string> {
  const readOnlyHabits = isPaid ? [] : getActiveHabits(habits).slice(FREE_HABIT_LIMIT);
  return new Set(readOnlyHabits.map((habit) => habit.id));
}

/** Returns whether the tier allows saving a new or edited habit. Archiving is always allowed. */
export function canSaveHabit(
  storedHabits: Habit[],
  { id, archived }: Pick<Habit, 'id' | 'archived'>,
  isPaid: boolean,
): boolean {
  return (
    archived ||
    canActivateHabit(storedHabits, isPaid) ||
    getWritableHabits(storedHabits, isPaid).some((habit) => habit.id === id)
  );
}
