import type { AnalysisInput } from '../analysis';
import { getHabitDayStatus, type Habit, sortHabits } from '../habit';
import {
  addDays,
  type DateRange,
  DAYS_PER_WEEK,
  getTrailingRange,
  type LocalDate,
} from '../local-date';
import { createProgressSuggestion, listLinkedSuggestions } from './habit-suggestions';
import { NAME_PLACEHOLDER } from './insight-contract';
import type { CoachingStats } from './insight-stats';
import { summarizePeriod } from './period-summary';
import { createInsightDraft, type InsightDraft, listStatements, type Statement } from './statement';

/** The length of `history`, which bounds the number of habits in the rotation. */
export const COACHING_HISTORY_LENGTH = 28;

/** An action that refers to mood is not repeated within this number of suggestions. */
const MOOD_ACTION_INTERVAL = 6;

const MAX_LOW_MEAN_SCORE = 2.5;
const MIN_GOOD_MEAN_SCORE = 3.75;

const ACTION_BY_MOOD_LEVEL = { low: 'rest', neutral: 'reflect', good: 'savor' } as const;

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
  const period = getCoachingPeriod(today);
  const pastStatements = history.flatMap(listStatements);
  const habit = findLeastRecentHabit(listUndoneHabits(input, today), pastStatements);
  const statement = habit
    ? {
        topic: habit.id,
        name: habit.name,
        stats: selectHabitSuggestion(input, habit, period, pastStatements),
      }
    : { topic: 'mood', stats: selectMoodSuggestion(input, period, pastStatements) };
  return createInsightDraft('coaching', period, { statement });
}

function listUndoneHabits({ habits, habitLogs }: AnalysisInput, today: LocalDate): Habit[] {
  const logsByHabitId = new Map(
    habitLogs.filter(({ date }) => date === today).map((log) => [log.habitId, log]),
  );
  return sortHabits(habits).filter(
    (habit) => getHabitDayStatus(habit, today, logsByHabitId.get(habit.id)) === 'missed',
  );
}

function findLeastRecentHabit(habits: Habit[], pastStatements: Statement[]): Habit | undefined {
  const topics = pastStatements.map(({ topic }) => topic);
  return (
    habits.find(({ id }) => !topics.includes(id)) ??
    [...habits].sort((a, b) => topics.indexOf(b.id) - topics.indexOf(a.id))[0]
  );
}

function selectHabitSuggestion(
  input: AnalysisInput,
  habit: Habit,
  period: DateRange,
  pastStatements: Statement[],
): CoachingStats {
  const moodSuggestions = listLinkedSuggestions(input, habit, period);
  if (getMoodLevel(input, period) === 'low') {
    moodSuggestions.push({ action: 'gentle_habit', habit: NAME_PLACEHOLDER });
  }
  const recentStatements = pastStatements.slice(0, MOOD_ACTION_INTERVAL);
  return (
    moodSuggestions.find(({ action }) => !hasAction(recentStatements, action)) ??
    createProgressSuggestion(input, habit, period)
  );
}

function selectMoodSuggestion(
  input: AnalysisInput,
  period: DateRange,
  pastStatements: Statement[],
): CoachingStats {
  const action = ACTION_BY_MOOD_LEVEL[getMoodLevel(input, period)];
  return { action: hasAction(pastStatements.slice(0, 1), action) ? 'reflect' : action };
}

function getMoodLevel(
  { moodEntries }: AnalysisInput,
  period: DateRange,
): keyof typeof ACTION_BY_MOOD_LEVEL {
  const summary = summarizePeriod(moodEntries, period);
  if (summary && summary.meanScore <= MAX_LOW_MEAN_SCORE) {
    return 'low';
  }
  return summary && summary.meanScore >= MIN_GOOD_MEAN_SCORE ? 'good' : 'neutral';
}

function hasAction(statements: Statement[], action: CoachingStats['action']): boolean {
  return statements.some(({ stats }) => 'action' in stats && stats.action === action);
}
