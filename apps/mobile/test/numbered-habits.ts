import { buildHabit } from '@mood-habit-journal/domain/testing';

/** Returns daily habits named "Habit 1", "Habit 2" and so on. */
export function buildNumberedHabits(count: number) {
  return Array.from({ length: count }, (_, sort) =>
    buildHabit({ id: `habit-${sort + 1}`, name: `Habit ${sort + 1}`, sort }),
  );
}
