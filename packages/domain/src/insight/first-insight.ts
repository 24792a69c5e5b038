import { type AnalysisInput, getAnalysisRange } from '../analysis';
import { type DateRange, type LocalDate, toLocalDate } from '../local-date';
import type { Insight } from './insight';
import { rankCandidates } from './rank-candidates';
import { createInsightDraft, type InsightDraft } from './statement';

export const FIRST_INSIGHT_DAY_COUNT = 7;

/** Until the local day of `insight.createdAt` ends, the first insight is regenerated on change. */
export function isFirstInsightFinal(insight: Insight, today: LocalDate): boolean {
  return toLocalDate(new Date(insight.createdAt)) !== today;
}

/**
 * Returns the logged part of the analysis range, extended to `FIRST_INSIGHT_DAY_COUNT` logged days,
 * or null if `loggedDates`, which is ordered newest first, has fewer than `minDayCount`.
 */
export function getFirstInsightPeriod(
  loggedDates: LocalDate[],
  minDayCount = FIRST_INSIGHT_DAY_COUNT,
): DateRange | null {
  const [end] = loggedDates;
  if (!end || loggedDates.length < minDayCount) {
    return null;
  }
  const analysisStart = getAnalysisRange(end).start;
  const start = loggedDates.findLast(
    (date, index) => index < FIRST_INSIGHT_DAY_COUNT || date >= analysisStart,
  );
  return { start: start ?? end, end };
}

/** Returns null if `period` has no logged day. */
export function draftFirstInsight(input: AnalysisInput, period: DateRange): InsightDraft | null {
  const [candidate] = rankCandidates(input, period);
  return candidate ? createInsightDraft('first', period, { statement: candidate.statement }) : null;
}
