import { roundToTenth } from './round-to-tenth';
import { calculateMean, type ScoreSummary } from './score-summary';

export const MIN_GROUP_DAY_COUNT = 3;

export interface MoodComparison {
  withFactor: ScoreSummary;
  withoutFactor: ScoreSummary;
  /** The mean with the factor minus the mean without it, rounded to one decimal place. */
  moodGap: number;
}

/** Returns null if either group has fewer than `MIN_GROUP_DAY_COUNT` scores. */
export function compareScores(
  withScores: number[],
  withoutScores: number[],
): MoodComparison | null {
  if (Math.min(withScores.length, withoutScores.length) < MIN_GROUP_DAY_COUNT) {
    return null;
  }
  const withMean = calculateMean(withScores);
  const withoutMean = calculateMean(withoutScores);
  return {
    withFactor: { dayCount: withScores.length, meanScore: withMean },
    withoutFactor: { dayCount: withoutScores.length, meanScore: withoutMean },
    moodGap: roundToTenth(withMean - withoutMean),
  };
}

/** `gap` must be rounded, so that the direction matches the displayed number. */
export function getGapDirection(gap: number): 'higher' | 'lower' | 'none' {
  if (gap === 0) {
    return 'none';
  }
  return gap > 0 ? 'higher' : 'lower';
}
