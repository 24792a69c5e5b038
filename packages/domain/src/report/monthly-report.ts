import {
  buildHeatmapCells,
  calculateWeekdayMoods,
  type HeatmapCell,
  type WeekdayMood,
} from '../analysis';
import { calculateCompletionRate, type CompletionRate, type Habit, sortHabits } from '../habit';
import type { Insight } from '../insight';
import { type DateRange, getMonthRange, isInRange, type LocalDate } from '../local-date';
import { listTagUsage, MOOD_SCORES, type MoodScore, type TagUsage } from '../mood';
import type { UserRecords } from '../user-data';
import { compareAverages, type MonthlyAverage } from './monthly-average';

const MAX_REPORT_TAG_COUNT = 10;

/** Excludes journal entries, so that their text cannot reach the report. */
export type MonthlyReportInput = Omit<UserRecords, 'journalEntries' | 'challenges'>;

export interface ReportHabitRate {
  habit: Habit;
  rate: CompletionRate;
  previousRate: CompletionRate | null;
}

export interface MonthlyReport {
  month: DateRange;
  previousMonth: DateRange;
  loggedDayCount: number;
  previousLoggedDayCount: number;
  heatmapCells: HeatmapCell[];
  averages: MonthlyAverage[];
  scoreCounts: { score: MoodScore; dayCount: number }[];
  weekdayMoods: WeekdayMood[];
  /** Most used first. */
  topTags: TagUsage[];
  /** The habits that were scheduled in `month`, archived or not, ordered by `sort`. */
  habitRates: ReportHabitRate[];
  /** The first and weekly insights whose period overlaps `month`, oldest first. */
  insights: Insight[];
}

/** Returns the dates whose records `buildMonthlyReport` reads. */
export function getReportInputRange(today: LocalDate): DateRange {
  return { start: getMonthRange(today, -2).start, end: getReportMonth(today).end };
}

/** Returns the last complete calendar month. */
export function getReportMonth(today: LocalDate): DateRange {
  return getMonthRange(today, -1);
}

export function buildMonthlyReport(input: MonthlyReportInput, today: LocalDate): MonthlyReport {
  const month = getReportMonth(today);
  const previousMonth = getMonthRange(month.start, -1);
  const entries = input.moodEntries.filter(({ date }) => isInRange(date, month));
  const previousEntries = input.moodEntries.filter(({ date }) => isInRange(date, previousMonth));
  return {
    month,
    previousMonth,
    loggedDayCount: entries.length,
    previousLoggedDayCount: previousEntries.length,
    heatmapCells: buildHeatmapCells(entries, month),
    averages: compareAverages(input, month, previousMonth),
    scoreCounts: MOOD_SCORES.map((score) => ({
      score,
      dayCount: entries.filter((entry) => entry.score === score).length,
    })),
    weekdayMoods: calculateWeekdayMoods(entries),
    topTags: listTagUsage(input.moodTags, entries).slice(0, MAX_REPORT_TAG_COUNT),
    habitRates: sortHabits(input.habits).flatMap((habit) => {
      const rate = calculateCompletionRate(habit, input.habitLogs, month, today);
      const previousRate = calculateCompletionRate(habit, input.habitLogs, previousMonth, today);
      return rate ? [{ habit, rate, previousRate }] : [];
    }),
    insights: selectInsights(input.insights, month),
  };
}

/** Coaching is left out: it is a suggestion for one day, and a month has up to 31 of them. */
function selectInsights(insights: Insight[], month: DateRange): Insight[] {
  return insights
    .filter(({ kind }) => kind !== 'coaching')
    .filter(({ periodStart, periodEnd }) => periodStart <= month.end && periodEnd >= month.start)
    .sort((a, b) => a.periodEnd.localeCompare(b.periodEnd));
}
