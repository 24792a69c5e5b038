import { getHabitDayStatus, type Habit, type HabitLog } from '../habit';
import { type HealthDay, SLEEP_MINUTES_THRESHOLD, STEP_COUNT_THRESHOLD } from '../health';
import {
  type DateRange,
  getTrailingRange,
  isInRange,
  listDates,
  type LocalDate,
} from '../local-date';
import { listTagUsage, type MoodEntry, type MoodTag } from '../mood';
import type { UserRecords } from '../user-data';
import { getHabitFactorId, getTagFactorId, SLEEP_FACTOR_ID, STEPS_FACTOR_ID } from './factor';
import type { DatedScore } from './score-summary';

export const ANALYSIS_DAY_COUNT = 365;
const MAX_TAG_FACTOR_COUNT = 20;

export interface DailyRecord extends DatedScore {
  /** Keyed by factor id. A factor is absent on a day when it was unscheduled or unknown. */
  factors: Record<string, boolean>;
}

/** `moodTags` may be the stored tags alone: the default tags are merged in. */
export type AnalysisInput = Pick<
  UserRecords,
  'moodEntries' | 'moodTags' | 'habits' | 'habitLogs' | 'healthDays'
>;

/** Returns the days that bars and patterns cover. */
export function getAnalysisRange(latestLoggedDate: LocalDate): DateRange {
  return getTrailingRange(latestLoggedDate, ANALYSIS_DAY_COUNT);
}

/**
 * Returns one record for each date of `range`, oldest first. On an unlogged day only the health
 * factors are known: an unticked habit may mean that the app was not opened.
 */
export function buildDailyRecords(input: AnalysisInput, range: DateRange): DailyRecord[] {
  const entries = input.moodEntries.filter(({ date }) => isInRange(date, range));
  const scoresByDate = new Map(entries.map(({ date, score }) => [date, score]));
  const records = listDates(range).map((date): DailyRecord => ({
    date,
    score: scoresByDate.get(date) ?? null,
    factors: {},
  }));
  const loggedRecords = records.filter(({ score }) => score !== null);

  setHabitFactors(loggedRecords, input.habits, input.habitLogs);
  setHealthFactors(records, input.healthDays);
  setTagFactors(loggedRecords, input.moodTags, entries);
  return records;
}

function setHabitFactors(records: DailyRecord[], habits: Habit[], logs: HabitLog[]): void {
  const logsByHabitId = new Map(habits.map(({ id }) => [id, new Map<LocalDate, HabitLog>()]));
  for (const log of logs) {
    logsByHabitId.get(log.habitId)?.set(log.date, log);
  }
  for (const habit of habits) {
    const factorId = getHabitFactorId(habit.id);
    const logsByDate = logsByHabitId.get(habit.id);
    for (const { date, factors } of records) {
      const status = getHabitDayStatus(habit, date, logsByDate?.get(date));
      if (status !== 'unscheduled') {
        factors[factorId] = status === 'done';
      }
    }
  }
}

function setHealthFactors(records: DailyRecord[], healthDays: HealthDay[]): void {
  const healthDaysByDate = new Map(healthDays.map((day) => [day.date, day]));
  for (const { date, factors } of records) {
    const { sleepMinutes = null, steps = null } = healthDaysByDate.get(date) ?? {};
    if (sleepMinutes !== null) {
      factors[SLEEP_FACTOR_ID] = sleepMinutes >= SLEEP_MINUTES_THRESHOLD;
    }
    if (steps !== null) {
      factors[STEPS_FACTOR_ID] = steps >= STEP_COUNT_THRESHOLD;
    }
  }
}

function setTagFactors(records: DailyRecord[], tags: MoodTag[], entries: MoodEntry[]): void {
  const contextTagUsage = listTagUsage(tags, entries).filter(({ tag }) => tag.kind === 'context');
  const tagKeysByDate = new Map(entries.map((entry) => [entry.date, entry.tags]));
  for (const { tag } of contextTagUsage.slice(0, MAX_TAG_FACTOR_COUNT)) {
    const factorId = getTagFactorId(tag.key);
    for (const { date, factors } of records) {
      factors[factorId] = tagKeysByDate.get(date)?.includes(tag.key) ?? false;
    }
  }
}
