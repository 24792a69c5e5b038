import { type AnalysisInput, roundToTenth } from '../analysis';
import { calculateCompletionRate } from '../habit';
import { addDays, type DateRange, DAYS_PER_WEEK, getTrailingRange } from '../local-date';
import type { Candidate } from './candidate';
import { NAME_PLACEHOLDER } from './insight-contract';
import { summarizePeriod } from './period-summary';

const BASELINE_DAY_COUNT = 4 * DAYS_PER_WEEK;
const MIN_MOOD_CHANGE = 0.3;
const MIN_HABIT_CHANGE_DAY_COUNT = 2;

/** A change of three days in a habit ranks with a change of 0.5 in mood. */
const HABIT_DAYS_PER_SCORE_POINT = 6;

export function listMoodChangeCandidates(input: AnalysisInput, week: DateRange): Candidate[] {
  const current = summarizePeriod(input.moodEntries, week);
  const baseline = summarizePeriod(input.moodEntries, getPrecedingRange(week, BASELINE_DAY_COUNT));
  if (!current || !baseline) {
    return [];
  }
  const gap = roundToTenth(current.meanScore - baseline.meanScore);
  const magnitude = Math.abs(gap);
  const statement: Candidate['statement'] = {
    topic: gap > 0 ? 'mood_increase' : 'mood_decrease',
    stats: { candidate: 'mood_change', average: roundToTenth(current.meanScore), gap },
  };
  return magnitude >= MIN_MOOD_CHANGE ? [{ category: 'change', magnitude, statement }] : [];
}

export function listHabitChangeCandidates(input: AnalysisInput, week: DateRange): Candidate[] {
  const previousWeek = getPrecedingRange(week, DAYS_PER_WEEK);
  // In a week with few check-ins, an unticked habit may mean that the app was not opened.
  if (!summarizePeriod(input.moodEntries, previousWeek)) {
    return [];
  }
  const dayAfterWeek = addDays(week.end, 1);
  return input.habits.flatMap((habit): Candidate[] => {
    const current = calculateCompletionRate(habit, input.habitLogs, week, dayAfterWeek);
    const previous = calculateCompletionRate(habit, input.habitLogs, previousWeek, dayAfterWeek);
    if (habit.archived || !current || current.scheduledDayCount !== previous?.scheduledDayCount) {
      return [];
    }
    const changeDayCount = Math.abs(current.doneDayCount - previous.doneDayCount);
    if (changeDayCount < MIN_HABIT_CHANGE_DAY_COUNT) {
      return [];
    }
    const statement: Candidate['statement'] = {
      topic: `habit_change:${habit.id}`,
      stats: {
        candidate: 'habit_change',
        habit: NAME_PLACEHOLDER,
        days_done: current.doneDayCount,
        days_before: previous.doneDayCount,
      },
      name: habit.name,
    };
    const magnitude = changeDayCount / HABIT_DAYS_PER_SCORE_POINT;
    return [{ category: 'change', magnitude, statement }];
  });
}

function getPrecedingRange(range: DateRange, dayCount: number): DateRange {
  return getTrailingRange(addDays(range.start, -1), dayCount);
}
