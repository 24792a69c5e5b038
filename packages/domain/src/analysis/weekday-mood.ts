import { DAYS_PER_WEEK, getWeekday, type Weekday, WEEKDAYS } from '../local-date';
import { TIE_TOLERANCE } from './round-to-tenth';
import { calculateMean, type DatedScore, listScores, type ScoreSummary } from './score-summary';

const MIN_STABILITY_SCORE_COUNT = 3;

/** With fewer scores per weekday, the lowest standard deviation is mostly chance. */
const MIN_ESTABLISHED_SCORE_COUNT = 26;

export interface WeekdayMood extends ScoreSummary {
  weekday: Weekday;
  /** The sample standard deviation; 0 for a single score. */
  standardDeviation: number;
}

export interface StableWeekday extends WeekdayMood {
  /** False while a weekday has fewer than `MIN_ESTABLISHED_SCORE_COUNT` scores. */
  isEstablished: boolean;
}

/** Returns the statistics of each weekday that has a score, Sunday first. */
export function calculateWeekdayMoods(days: DatedScore[]): WeekdayMood[] {
  const weekdays = days.map(({ date }) => getWeekday(date));
  return WEEKDAYS.flatMap((weekday) => {
    const scores = listScores(days.filter((_, index) => weekdays[index] === weekday));
    if (scores.length === 0) {
      return [];
    }
    const meanScore = calculateMean(scores);
    const sumOfSquares = scores.reduce((sum, score) => sum + (score - meanScore) ** 2, 0);
    const standardDeviation = Math.sqrt(sumOfSquares / Math.max(1, scores.length - 1));
    return [{ weekday, dayCount: scores.length, meanScore, standardDeviation }];
  });
}

/** Returns the weekday with the lowest deviation; null on a tie or until all seven have 3 scores. */
export function findMostStableWeekday(weekdayMoods: WeekdayMood[]): StableWeekday | null {
  const minScoreCount = Math.min(...weekdayMoods.map(({ dayCount }) => dayCount));
  if (weekdayMoods.length < DAYS_PER_WEEK || minScoreCount < MIN_STABILITY_SCORE_COUNT) {
    return null;
  }
  const minDeviation = Math.min(...weekdayMoods.map((mood) => mood.standardDeviation));
  const [mostStable, tiedWeekday] = weekdayMoods.filter(
    ({ standardDeviation }) => standardDeviation - minDeviation < TIE_TOLERANCE,
  );
  if (!mostStable || tiedWeekday) {
    return null;
  }
  return { ...mostStable, isEstablished: minScoreCount >= MIN_ESTABLISHED_SCORE_COUNT };
}
