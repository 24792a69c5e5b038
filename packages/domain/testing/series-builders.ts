import type { HabitLog } from '../src/habit';
import { addDays, type LocalDate } from '../src/local-date';
import type { MoodEntry, MoodScore } from '../src/mood';
import { buildHabitLog, buildMoodEntry } from './record-builders';

/** Returns an entry for each consecutive day from `startDate`, except where the score is null. */
export function buildMoodEntries(startDate: LocalDate, scores: (MoodScore | null)[]): MoodEntry[] {
  return scores.flatMap((score, index) =>
    score === null ? [] : [buildMoodEntry({ date: addDays(startDate, index), score })],
  );
}

/** Returns a done log for each consecutive day from `startDate` whose flag is 1. */
export function buildHabitLogs(
  habitId: string,
  startDate: LocalDate,
  doneFlags: (0 | 1)[],
): HabitLog[] {
  return doneFlags.flatMap((flag, index) =>
    flag === 1 ? [buildHabitLog({ habitId, date: addDays(startDate, index) })] : [],
  );
}
