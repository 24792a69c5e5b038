import { type DateRange, DAYS_PER_WEEK } from '../local-date';
import { type AnalysisInput, buildDailyRecords } from './daily-record';
import {
  type FactorSummary,
  listUnqualifiedHabits,
  summarizeFactors,
  type UnqualifiedHabit,
} from './factor-summary';
import { calculateMoodTrend, type MoodTrend } from './mood-trend';
import { calculateWeekdayMoods, type WeekdayMood } from './weekday-mood';

export interface MoodOverview {
  range: DateRange;
  /** From the first to the last logged day of `range`; `range` itself if there is none. */
  loggedRange: DateRange;
  factorSummaries: FactorSummary[];
  unqualifiedHabits: UnqualifiedHabit[];
  /** Empty until `range` has seven logged days. */
  weekdayMoods: WeekdayMood[];
  trend: MoodTrend | null;
}

export function buildMoodOverview(input: AnalysisInput, range: DateRange): MoodOverview {
  const records = buildDailyRecords(input, range);
  const loggedRecords = records.filter(({ score }) => score !== null);
  return {
    range,
    loggedRange: {
      start: loggedRecords[0]?.date ?? range.start,
      end: loggedRecords.at(-1)?.date ?? range.end,
    },
    factorSummaries: summarizeFactors(input, records),
    unqualifiedHabits: listUnqualifiedHabits(input.habits, records),
    weekdayMoods: loggedRecords.length >= DAYS_PER_WEEK ? calculateWeekdayMoods(loggedRecords) : [],
    trend: calculateMoodTrend(records),
  };
}
