import { countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '../local-date';
import { type DatedScore, summarizeScores } from './score-summary';

const SHORT_WINDOW_DAY_COUNT = 7;
const LONG_WINDOW_DAY_COUNT = 28;
const MIN_DAY_COUNT_FOR_LONG_WINDOW = 120;
const MIN_WINDOW_SCORE_COUNT = 3;

interface TrendPoint {
  date: LocalDate;
  /** The mean of the window that ends on `date`; null if the window has too few scores. */
  meanScore: number | null;
}

interface KnownTrendPoint extends TrendPoint {
  meanScore: number;
}

export interface MoodTrend {
  windowDayCount: number;
  /** One point per day from `first` to `last`. */
  points: TrendPoint[];
  first: KnownTrendPoint;
  last: KnownTrendPoint;
}

/**
 * Returns the trailing moving average of `days`, which must be consecutive and oldest first, or
 * null if it spans less than a week.
 */
export function calculateMoodTrend(days: DatedScore[]): MoodTrend | null {
  const isLogged = ({ score }: DatedScore): boolean => score !== null;
  const diaryDays = days.slice(days.findIndex(isLogged), days.findLastIndex(isLogged) + 1);
  const windowDayCount =
    diaryDays.length < MIN_DAY_COUNT_FOR_LONG_WINDOW
      ? SHORT_WINDOW_DAY_COUNT
      : LONG_WINDOW_DAY_COUNT;

  const points = diaryDays.slice(windowDayCount - 1).map(({ date }, index): TrendPoint => {
    const summary = summarizeScores(diaryDays.slice(index, index + windowDayCount));
    const isKnown = summary !== null && summary.dayCount >= MIN_WINDOW_SCORE_COUNT;
    return { date, meanScore: isKnown ? summary.meanScore : null };
  });

  const first = points.find(isKnownPoint);
  const last = points.findLast(isKnownPoint);
  if (!first || !last || countDaysBetween(first.date, last.date) < DAYS_PER_WEEK) {
    return null;
  }
  const trimmedPoints = points.slice(points.indexOf(first), points.indexOf(last) + 1);
  return { windowDayCount, points: trimmedPoints, first, last };
}

function isKnownPoint(point: TrendPoint): point is KnownTrendPoint {
  return point.meanScore !== null;
}
