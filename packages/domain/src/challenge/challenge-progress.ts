import { addDays, isInRange, type LocalDate } from '../local-date';
import type { Challenge } from './challenge';

/**
 * Returns an active `challenge` with its current progress, as completed if that reaches
 * `targetDays`. Returns any other unchanged. `qualifyingDates` are distinct, in any order.
 */
export function applyChallengeProgress(
  challenge: Challenge,
  qualifyingDates: LocalDate[],
  today: LocalDate,
): Challenge {
  const { key, startedOn, state, targetDays } = challenge;
  if (state !== 'active' || startedOn === null) {
    return challenge;
  }
  const dates = qualifyingDates
    .filter((date) => isInRange(date, { start: startedOn, end: today }))
    .sort();
  const progress =
    key === 'mood_streak'
      ? calculateStreakProgress(dates, targetDays, today)
      : Math.min(dates.length, targetDays);
  return { ...challenge, progress, state: progress === targetDays ? 'completed' : 'active' };
}

/** Returns `targetDays` if any streak reached it, and otherwise the current streak. */
function calculateStreakProgress(
  sortedDates: LocalDate[],
  targetDays: number,
  today: LocalDate,
): number {
  let streak = 0;
  let expectedDate = today;
  for (const date of sortedDates) {
    streak = date === expectedDate ? streak + 1 : 1;
    if (streak === targetDays) {
      return targetDays;
    }
    expectedDate = addDays(date, 1);
  }
  return expectedDate < today ? 0 : streak;
}
