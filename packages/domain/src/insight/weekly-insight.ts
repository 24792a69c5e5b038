import type { AnalysisInput } from '../analysis';
import {
  addDays,
  type DateRange,
  DAYS_PER_WEEK,
  getWeekRange,
  type LocalDate,
} from '../local-date';
import { type Candidate, isPeriodCandidate } from './candidate';
import { summarizePeriod } from './period-summary';
import { rankCandidates } from './rank-candidates';
import { createInsightDraft, type InsightDraft, listStatements } from './statement';

/** A pattern is not stated again at the same evidence level within this number of insights. */
export const WEEKLY_HISTORY_LENGTH = 12;

// Below either minimum, an 'early' pattern is too likely to be chance for a weekly insight.
const MIN_EARLY_MOOD_GAP = 0.5;
const MIN_EARLY_GROUP_DAY_COUNT = 5;

export function getLastCompleteWeek(today: LocalDate): DateRange {
  return getWeekRange(addDays(today, -DAYS_PER_WEEK));
}

/**
 * Returns what was different about `week`, followed by a pattern if a new one ranks higher.
 * `history` is the earlier first and weekly insights, newest first.
 * Returns null if `week` has fewer than `MIN_PERIOD_DAY_COUNT` logged days.
 */
export function draftWeeklyInsight(
  input: AnalysisInput,
  week: DateRange,
  history: InsightDraft[],
): InsightDraft | null {
  if (!summarizePeriod(input.moodEntries, week)) {
    return null;
  }
  const candidates = rankCandidates(input, week).filter((candidate) => !isWeakPattern(candidate));
  const newCandidates = excludeRepetitions(candidates, history);
  const weekCandidate = newCandidates.find(isPeriodCandidate) ?? candidates.find(isPeriodCandidate);
  if (!weekCandidate) {
    return null;
  }
  const [topCandidate = weekCandidate] = newCandidates;
  return createInsightDraft('weekly', week, {
    statement: topCandidate.statement,
    introduction: topCandidate === weekCandidate ? undefined : weekCandidate.statement,
  });
}

function isWeakPattern({ category, magnitude, statement: { stats } }: Candidate): boolean {
  const hasSmallGroup =
    'days_not' in stats && Math.min(stats.days_done, stats.days_not) < MIN_EARLY_GROUP_DAY_COUNT;
  return category === 'early' && (magnitude < MIN_EARLY_MOOD_GAP || hasSmallGroup);
}

function excludeRepetitions(candidates: Candidate[], history: InsightDraft[]): Candidate[] {
  const previousStatements = history.slice(0, 1).flatMap(listStatements);
  const recentStatements = history.slice(0, WEEKLY_HISTORY_LENGTH).flatMap(listStatements);
  return candidates.filter((candidate) => {
    const statements = isPeriodCandidate(candidate) ? previousStatements : recentStatements;
    return statements.every(({ topic }) => topic !== candidate.statement.topic);
  });
}
