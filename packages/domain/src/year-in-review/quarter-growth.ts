import { type DatedScore, roundToTenth, type ScoreSummary, summarizeScores } from '../analysis';
import { getDateParts } from '../local-date';

const QUARTERS = [1, 2, 3, 4] as const;
const MONTHS_PER_QUARTER = 3;

/** The logged days that a month or a quarter needs before it is compared with another. */
export const MIN_REVIEW_PERIOD_DAY_COUNT = 7;

interface QuarterSummary extends ScoreSummary {
  quarter: (typeof QUARTERS)[number];
}

export interface QuarterGrowth {
  first: QuarterSummary;
  last: QuarterSummary;
  /** The mean of `last` minus the mean of `first`, rounded to one decimal place. */
  moodChange: number;
}

/**
 * Compares the first and last quarters that have `MIN_REVIEW_PERIOD_DAY_COUNT` logged days. Returns null
 * unless there are two. `days` must lie in one year.
 */
export function calculateQuarterGrowth(days: DatedScore[]): QuarterGrowth | null {
  const [first, ...laterQuarters] = QUARTERS.flatMap((quarter) => {
    const summary = summarizeScores(
      days.filter(
        ({ date }) => Math.ceil(getDateParts(date).month / MONTHS_PER_QUARTER) === quarter,
      ),
    );
    return summary && summary.dayCount >= MIN_REVIEW_PERIOD_DAY_COUNT
      ? [{ quarter, ...summary }]
      : [];
  });
  const last = laterQuarters.at(-1);
  if (!first || !last) {
    return null;
  }
  return { first, last, moodChange: roundToTenth(last.meanScore - first.meanScore) };
}
