import { roundToTenth, summarizeScores } from '../analysis';
import { type DateRange, getWeekday, isInRange } from '../local-date';
import type { MoodEntry } from '../mood';
import type { Candidate } from './candidate';

/** Returns the best day of `period`, if it has one, and then its summary. */
export function listDescriptionCandidates(
  moodEntries: MoodEntry[],
  period: DateRange,
): Candidate[] {
  const entries = moodEntries.filter(({ date }) => isInRange(date, period));
  const summary = summarizeScores(entries);
  if (!summary) {
    return [];
  }
  const average = roundToTenth(summary.meanScore);
  const maxScore = Math.max(...entries.map(({ score }) => score));
  const topEntries = entries.filter(({ score }) => score === maxScore);
  const statements: Candidate['statement'][] = [
    ...listBestDayStatements(entries, topEntries, average),
    {
      topic: 'summary',
      stats: { candidate: 'summary', average, days_logged: summary.dayCount },
      topScore: { score: maxScore, dayCount: topEntries.length },
    },
  ];
  return statements.map((statement) => ({ category: 'description', magnitude: 0, statement }));
}

/** The statement names only a weekday, so both the score and the weekday must be unique. */
function listBestDayStatements(
  entries: MoodEntry[],
  [bestEntry, tiedEntry]: MoodEntry[],
  average: number,
): Candidate['statement'][] {
  if (!bestEntry || tiedEntry) {
    return [];
  }
  const weekday = getWeekday(bestEntry.date);
  if (entries.filter(({ date }) => getWeekday(date) === weekday).length > 1) {
    return [];
  }
  const { score } = bestEntry;
  return [{ topic: 'best_day', stats: { candidate: 'best_day', weekday, score, average } }];
}
