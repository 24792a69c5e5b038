import { type AnalysisInput, getHabitFactorId } from '../analysis';
import { calculateCompletionRate, type Habit } from '../habit';
import { addDays, type DateRange } from '../local-date';
import { NAME_PLACEHOLDER } from './insight-contract';
import type { CoachingStats } from './insight-stats';
import { rankCandidates } from './rank-candidates';

const MIN_CONTINUE_RATIO = 0.7;

/** Below this `doneDayCount`, the suggestion omits the count, to avoid a discouraging text. */
const MIN_DONE_DAY_COUNT = 2;

/** A negative gap yields no suggestion: the habit may be a medication. */
export function listLinkedSuggestions(
  input: AnalysisInput,
  habit: Habit,
  period: DateRange,
): CoachingStats[] {
  return rankCandidates(input, period)
    .filter(({ factorId }) => factorId === getHabitFactorId(habit.id))
    .flatMap(({ category, statement: { stats } }): CoachingStats[] => {
      const hasEvidence = category === 'likely' || category === 'strong';
      return hasEvidence && stats.candidate === 'factor' && stats.gap > 0
        ? [{ action: 'linked_habit', habit: NAME_PLACEHOLDER, gap: stats.gap, evidence: category }]
        : [];
    });
}

export function createProgressSuggestion(
  input: AnalysisInput,
  habit: Habit,
  period: DateRange,
): CoachingStats {
  const rate = calculateCompletionRate(habit, input.habitLogs, period, addDays(period.end, 1));
  if (!rate || rate.doneDayCount < MIN_DONE_DAY_COUNT) {
    return { action: 'start_habit', habit: NAME_PLACEHOLDER };
  }
  return {
    action: rate.ratio >= MIN_CONTINUE_RATIO ? 'continue_habit' : 'plan_habit',
    habit: NAME_PLACEHOLDER,
    days_done: rate.doneDayCount,
    days_scheduled: rate.scheduledDayCount,
  };
}
