import { addDays, type DateRange, isInRange, type LocalDate } from '../local-date';
import { getEditableRange } from '../mood';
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

/** Returns the editable days, and for a streak also the earlier days that one of them can join. */
export function getRecentChallengeRange(
  { key, targetDays }: Challenge,
  today: LocalDate,
): DateRange {
  const range = getEditableRange(today);
  return key === 'mood_streak' ? { ...range, start: addDays(range.start, 1 - targetDays) } : range;
}

/**
 * Returns false if no editable day can have completed `challenge`. `recentDates` are its qualifying
 * dates in `getRecentChallengeRange`.
 */
export function isCompletionPossible(
  challenge: Challenge,
  recentDates: LocalDate[],
  today: LocalDate,
): boolean {
  const { state, progress } = applyChallengeProgress(challenge, recentDates, today);
  return challenge.key === 'mood_streak' ? state === 'completed' : progress > 0;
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
