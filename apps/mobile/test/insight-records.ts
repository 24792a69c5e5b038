import { INSIGHT_KINDS } from '@mood-habit-journal/domain';
import {
  buildHabit,
  buildHabitLogs,
  buildMoodEntries,
  buildMoodEntry,
} from '@mood-habit-journal/domain/testing';
import type { Database } from '../src/database/database';
import { fetchLatestInsights } from '../src/database/insights';

/** The six days before `TODAY`, with "Run" done on the first four. */
export const SIX_DAYS = {
  habits: [buildHabit({ startDate: '2026-12-31' })],
  moodEntries: buildMoodEntries('2026-12-31', [5, 5, 4, 4, 2, 2]),
  habitLogs: buildHabitLogs('run', '2026-12-31', [1, 1, 1, 1]),
};

/** With a score of 3 on `TODAY`, the gap of "Run" is +2.2. */
export const SEVEN_DAYS = { ...SIX_DAYS, moodEntries: [...SIX_DAYS.moodEntries, buildMoodEntry()] };

export function fetchAllInsights(database: Database) {
  return fetchLatestInsights(database, INSIGHT_KINDS, 100);
}
