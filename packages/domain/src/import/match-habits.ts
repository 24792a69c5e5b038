import type { Habit, HabitLog } from '../habit';
import { removeExistingDates } from './diary-dates';
import { groupBy } from './group-by';
import type { HabitSource } from './habit-source';
import type { ImportRecords } from './import-context';
import { toNameKey } from './record-name';

export interface MatchedHabit {
  source: HabitSource;
  existingHabit: Habit | null;
  existingLogs: HabitLog[];
  /** The done days of `source` on which the user has no log of their own. */
  newDoneDayCount: number;
}

/** Finds a distinct existing habit for each source: by the id of an earlier import, else by name. */
export function matchHabits(
  sources: HabitSource[],
  { habits, habitLogs }: ImportRecords,
): MatchedHabit[] {
  const sourceIds = new Set(sources.map(({ id }) => id));
  const habitsById = new Map(habits.map((habit) => [habit.id, habit]));
  const unmatchedHabitsByNameKey = groupBy(
    habits
      .filter(({ id }) => !sourceIds.has(id))
      .sort((a, b) => Number(a.archived) - Number(b.archived) || a.sort - b.sort),
    ({ name }) => toNameKey(name),
  );
  const logsByHabitId = groupBy(habitLogs, ({ habitId }) => habitId);

  return sources.map((source) => {
    const existingHabit =
      habitsById.get(source.id) ??
      unmatchedHabitsByNameKey.get(toNameKey(source.name))?.shift() ??
      null;
    const existingLogs = logsByHabitId.get(existingHabit?.id ?? source.id) ?? [];
    // Only an import writes skipped logs, so they are not the user's own.
    const newDoneLogs = removeExistingDates(
      source.logs.filter(({ done }) => done),
      existingLogs.filter(({ skipped }) => !skipped),
    );
    return { source, existingHabit, existingLogs, newDoneDayCount: newDoneLogs.length };
  });
}
