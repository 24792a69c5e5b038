import { type AnalysisInput, buildDailyRecords, getAnalysisRange } from '../analysis';
import type { DateRange } from '../local-date';
import { type Candidate, CANDIDATE_CATEGORIES } from './candidate';
import { listHabitChangeCandidates, listMoodChangeCandidates } from './change-candidates';
import { listDescriptionCandidates } from './description-candidates';
import { listFactorCandidates, listStableWeekdayCandidates } from './pattern-candidates';

/** Returns the days whose records `rankCandidates` reads for `period`. */
export function getRankingInputRange(period: DateRange): DateRange {
  const analysisRange = getAnalysisRange(period.end);
  return period.start < analysisRange.start ? period : analysisRange;
}

/** Returns every true statement as of the end of `period`, most informative first. */
export function rankCandidates(input: AnalysisInput, period: DateRange): Candidate[] {
  const records = buildDailyRecords(input, getAnalysisRange(period.end));
  return [
    ...listFactorCandidates(input, records),
    ...listMoodChangeCandidates(input, period),
    ...listHabitChangeCandidates(input, period),
    ...listStableWeekdayCandidates(records),
    ...listDescriptionCandidates(input.moodEntries, period),
  ].sort(compareCandidates);
}

function compareCandidates(a: Candidate, b: Candidate): number {
  return (
    CANDIDATE_CATEGORIES.indexOf(a.category) - CANDIDATE_CATEGORIES.indexOf(b.category) ||
    b.magnitude - a.magnitude
  );
}
