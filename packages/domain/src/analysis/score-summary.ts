import type { LocalDate } from '../local-date';
import type { MoodScore } from '../mood';
import { roundToTenth } from './round-to-tenth';

/** The part that a `MoodEntry` and a `DailyRecord` share. `score` is null on an unlogged day. */
export interface DatedScore {
  date: LocalDate;
  score: number | null;
}

export interface ScoreSummary {
  dayCount: number;
  /** Not rounded. */
  meanScore: number;
}

/** Returns the scores of the logged `days`. */
export function listScores(days: DatedScore[]): number[] {
  return days.map((day) => day.score).filter((score) => score !== null);
}

/** Returns the count and mean of the logged `days`, or null if none is logged. */
export function summarizeScores(days: DatedScore[]): ScoreSummary | null {
  const scores = listScores(days);
  return scores.length > 0 ? { dayCount: scores.length, meanScore: calculateMean(scores) } : null;
}

export function calculateMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns the mood nearest to `meanScore` as displayed, so that equal numbers get equal colors. */
export function roundToScore(meanScore: number): MoodScore {
  return Math.round(roundToTenth(meanScore)) as MoodScore;
}
