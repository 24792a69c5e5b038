import { type DatedScore, type ScoreSummary, summarizeScores } from '../analysis';
import { type DateRange, isInRange } from '../local-date';

/** No statement is made about the mood of a period with fewer logged days. */
export const MIN_PERIOD_DAY_COUNT = 4;

/** Returns null if `period` has fewer than `MIN_PERIOD_DAY_COUNT` logged days. */
export function summarizePeriod(days: DatedScore[], period: DateRange): ScoreSummary | null {
  const summary = summarizeScores(days.filter(({ date }) => isInRange(date, period)));
  return summary && summary.dayCount >= MIN_PERIOD_DAY_COUNT ? summary : null;
}
