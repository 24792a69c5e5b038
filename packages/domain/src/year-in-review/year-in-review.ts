import {
  type AnalysisInput,
  buildDailyRecords,
  buildHeatmapCells,
  type FactorSummary,
  type HeatmapCell,
  type ScoreSummary,
  summarizeFactors,
  summarizeScores,
} from '../analysis';
import {
  getMonthRange,
  getYearRange,
  isInRange,
  type LocalDate,
  MONTHS_PER_YEAR,
} from '../local-date';
import { listTagUsage, type TagUsage } from '../mood';
import {
  calculateLongestCheckInStreak,
  findLongestHabitStreak,
  type HabitStreak,
} from './longest-streaks';
import {
  calculateQuarterGrowth,
  MIN_REVIEW_PERIOD_DAY_COUNT,
  type QuarterGrowth,
} from './quarter-growth';

const TOP_TAG_COUNT = 5;

export interface ReviewMonth {
  startDate: LocalDate;
  /** One per day of the month. */
  cells: HeatmapCell[];
  summary: ScoreSummary | null;
}

interface BestMonth extends ScoreSummary {
  startDate: LocalDate;
}

export interface YearInReview {
  summary: ScoreSummary;
  /** All twelve, January first. */
  months: ReviewMonth[];
  growth: QuarterGrowth | null;
  /** The habit with the most evidence of a higher mood, and among equals the largest gap. */
  topHabit: FactorSummary | null;
  bestMonth: BestMonth | null;
  longestCheckInStreak: number;
  longestHabitStreak: HabitStreak | null;
  topTags: TagUsage[];
}

/** Returns null if `year` has no logged day. */
export function buildYearInReview(input: AnalysisInput, year: number): YearInReview | null {
  const range = getYearRange(year);
  const entries = input.moodEntries.filter(({ date }) => isInRange(date, range));
  const summary = summarizeScores(entries);
  if (!summary) {
    return null;
  }
  const records = buildDailyRecords(input, range);
  const months = Array.from({ length: MONTHS_PER_YEAR }, (_, monthOffset) => {
    const monthRange = getMonthRange(range.start, monthOffset);
    const cells = buildHeatmapCells(entries, monthRange);
    return { startDate: monthRange.start, cells, summary: summarizeScores(cells) };
  });
  const topHabit = summarizeFactors(input, records).find(
    ({ factor, primaryPattern }) => factor.type === 'habit' && primaryPattern.moodGap > 0,
  );
  return {
    summary,
    months,
    growth: calculateQuarterGrowth(entries),
    topHabit: topHabit ?? null,
    bestMonth: findBestMonth(months),
    longestCheckInStreak: calculateLongestCheckInStreak(records),
    longestHabitStreak: findLongestHabitStreak(input.habits, input.habitLogs, range),
    topTags: listTagUsage(input.moodTags, entries).slice(0, TOP_TAG_COUNT),
  };
}

function findBestMonth(months: ReviewMonth[]): BestMonth | null {
  const candidates = months.flatMap(({ startDate, summary }) =>
    summary && summary.dayCount >= MIN_REVIEW_PERIOD_DAY_COUNT ? [{ startDate, ...summary }] : [],
  );
  return candidates.sort((a, b) => b.meanScore - a.meanScore)[0] ?? null;
}
