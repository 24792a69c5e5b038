import { type AnalysisInput, getHabitFactorId } from '../analysis';
import { calculateCompletionRate, getHabitDayStatus, type Habit } from '../habit';
import {
  addDays,
  type DateRange,
  DAYS_PER_WEEK,
  getTrailingRange,
  type LocalDate,
} from '../local-date';
import { NAME_PLACEHOLDER } from './insight-contract';
import type { CoachingStats } from './insight-stats';
import { summarizePeriod } from './period-summary';
import { rankCandidates } from './rank-candidates';
import { createInsightDraft, type InsightDraft, listTopics, type Statement } from './statement';

/** A suggestion is not made again within this number of days while there is another. */
export const COACHING_HISTORY_LENGTH = 28;

const MAX_LOW_MEAN_SCORE = 2.5;
const MIN_GOOD_MEAN_SCORE = 3.75;
const MIN_CONTINUE_RATIO = 0.7;
const MIN_SCHEDULED_DAY_COUNT = 2;

const REFLECT_STATEMENT: Statement = { topic: 'reflect', stats: { action: 'reflect' } };

/** Returns the last seven complete days. */
export function getCoachingPeriod(today: LocalDate): DateRange {
  return getTrailingRange(addDays(today, -1), DAYS_PER_WEEK);
}

/** Returns the day that the suggestion in `coaching` is for. */
export function getCoachingDate(coaching: InsightDraft): LocalDate {
  return addDays(coaching.periodEnd, 1);
}

/** `input` includes the habit logs of `today`. `history` is the earlier coaching, newest first. */
export function draftCoaching(
  input: AnalysisInput,
  today: LocalDate,
  history: InsightDraft[],
): InsightDraft {
  const recentTopics = history.slice(0, COACHING_HISTORY_LENGTH).flatMap(listTopics);
  const getAge = ({ topic }: Statement): number =>
    recentTopics.includes(topic) ? recentTopics.indexOf(topic) : COACHING_HISTORY_LENGTH;
  const [statement = REFLECT_STATEMENT] = listSuggestions(input, today).sort(
    (a, b) => getAge(b) - getAge(a),
  );
  return createInsightDraft('coaching', getCoachingPeriod(today), { statement });
}

/** Returns the suggestions that fit `today`, most useful first. */
function listSuggestions(input: AnalysisInput, today: LocalDate): Statement[] {
  const meanScore = summarizePeriod(input.moodEntries, getCoachingPeriod(today))?.meanScore;
  const isLow = meanScore !== undefined && meanScore <= MAX_LOW_MEAN_SCORE;
  const isGood = meanScore !== undefined && meanScore >= MIN_GOOD_MEAN_SCORE;
  const habits = listUndoneHabits(input, today);
  if (habits.length > 0) {
    return [
      ...listLinkedSuggestions(input, habits, today),
      ...(isLow ? habits.map(createGentleSuggestion) : []),
      ...habits.map((habit) => ({
        topic: `habit:${habit.id}`,
        stats: getProgressStats(input, habit, today),
        name: habit.name,
      })),
    ];
  }
  if (isLow || isGood) {
    const action = isLow ? 'rest' : 'savor';
    return [{ topic: action, stats: { action } }, REFLECT_STATEMENT];
  }
  return [REFLECT_STATEMENT];
}

function listUndoneHabits({ habits, habitLogs }: AnalysisInput, today: LocalDate): Habit[] {
  const logsByHabitId = new Map(
    habitLogs.filter(({ date }) => date === today).map((log) => [log.habitId, log]),
  );
  return habits
    .filter((habit) => getHabitDayStatus(habit, today, logsByHabitId.get(habit.id)) === 'missed')
    .sort((a, b) => a.sort - b.sort);
}

/** A negative gap yields no suggestion: the habit may be a medication. */
function listLinkedSuggestions(
  input: AnalysisInput,
  habits: Habit[],
  today: LocalDate,
): Statement[] {
  return rankCandidates(input, getCoachingPeriod(today)).flatMap(
    ({ category, factorId, statement: { stats } }): Statement[] => {
      const habit = habits.find(({ id }) => getHabitFactorId(id) === factorId);
      const hasEvidence = category === 'likely' || category === 'strong';
      if (!habit || !hasEvidence || stats.candidate !== 'factor' || stats.gap < 0) {
        return [];
      }
      const { gap } = stats;
      return [
        {
          topic: `linked_habit:${habit.id}`,
          stats: { action: 'linked_habit', habit: NAME_PLACEHOLDER, gap, evidence: category },
          name: habit.name,
        },
      ];
    },
  );
}

function createGentleSuggestion({ name }: Habit): Statement {
  return {
    topic: 'gentle_habit',
    stats: { action: 'gentle_habit', habit: NAME_PLACEHOLDER },
    name,
  };
}

function getProgressStats(input: AnalysisInput, habit: Habit, today: LocalDate): CoachingStats {
  const rate = calculateCompletionRate(habit, input.habitLogs, getCoachingPeriod(today), today);
  if (!rate || rate.doneDayCount === 0 || rate.scheduledDayCount < MIN_SCHEDULED_DAY_COUNT) {
    return { action: 'start_habit', habit: NAME_PLACEHOLDER };
  }
  return {
    action: rate.ratio >= MIN_CONTINUE_RATIO ? 'continue_habit' : 'plan_habit',
    habit: NAME_PLACEHOLDER,
    days_done: rate.doneDayCount,
    days_scheduled: rate.scheduledDayCount,
  };
}
