import type { Habit } from '../habit';
import { mergeWithDefaultTags, type MoodTag } from '../mood';
import type { UserRecords } from '../user-data';

export const SLEEP_FACTOR_ID = 'sleep';
export const STEPS_FACTOR_ID = 'steps';

export type Factor =
  | { type: 'habit'; habit: Habit }
  | { type: 'tag'; tag: MoodTag }
  | { type: 'sleep' }
  | { type: 'steps' };

export function getHabitFactorId(habitId: string): string {
  return `habit:${habitId}`;
}

export function getTagFactorId(tagKey: string): string {
  return `tag:${tagKey}`;
}

/** Returns what `factorId` refers to, or null if its habit or tag no longer exists. */
export function findFactor(
  { habits, moodTags }: Pick<UserRecords, 'habits' | 'moodTags'>,
  factorId: string,
): Factor | null {
  if (factorId === SLEEP_FACTOR_ID || factorId === STEPS_FACTOR_ID) {
    return { type: factorId };
  }
  const habit = habits.find(({ id }) => getHabitFactorId(id) === factorId);
  if (habit) {
    return { type: 'habit', habit };
  }
  const tag = mergeWithDefaultTags(moodTags).find(({ key }) => getTagFactorId(key) === factorId);
  return tag ? { type: 'tag', tag } : null;
}
