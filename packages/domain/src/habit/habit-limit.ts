import type { Habit } from './habit';

export const FREE_HABIT_LIMIT = 5;

/** Returns whether one more habit may be added or unarchived. */
export function canActivateHabit(habits: Habit[], isPaid: boolean): boolean {
  return isPaid || habits.filter((habit) => !habit.archived).length < FREE_HABIT_LIMIT;
}

/** Returns the active habits that can be ticked and edited, ordered by `sort`. */
export function getWritableHabits(habits: Habit[], isPaid: boolean): Habit[] {
  const activeHabits = habits.filter((habit) => !habit.archived).sort((a, b) => a.sort - b.sort);
  return isPaid ? activeHabits : activeHabits.slice(0, FREE_HABIT_LIMIT);
}
