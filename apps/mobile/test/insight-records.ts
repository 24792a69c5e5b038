import { addDays, INSIGHT_KINDS, type LocalDate, type MoodScore } from '@mood-habit-journal/domain';
import { buildHabit, buildHabitLog, buildMoodEntry } from '@mood-habit-journal/domain/testing';
import type { Database } from '../src/database/database';
import { fetchLatestInsights } from '../src/database/insights';

export function buildConsecutiveEntries(start: LocalDate, scores: MoodScore[]) {
  return scores.map((score, index) => buildMoodEntry({ date: addDays(start, index), score }));
}

/** The six days before `TODAY`, with "Run" done on the first four. */
export const SIX_DAYS = {
  habits: [buildHabit({ startDate: '2026-12-31' })],
  moodEntries: buildConsecutiveEntries('2026-12-31', [5, 5, 4, 4, 2, 2]),
  habitLogs: [0, 1, 2, 3].map((index) => buildHabitLog({ date: addDays('2026-12-31', index) })),
};

/** With a score of 3 on `TODAY`, the gap of "Run" is +2.2. */
export const SEVEN_DAYS = { ...SIX_DAYS, moodEntries: [...SIX_DAYS.moodEntries, buildMoodEntry()] };

export function fetchAllInsights(database: Database) {
  return fetchLatestInsights(database, INSIGHT_KINDS, 100);
}
