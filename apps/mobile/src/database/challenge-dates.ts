import {
  type Challenge,
  type ChallengeKey,
  type DateRange,
  getRecentChallengeRange,
  isCompletionPossible,
  listAllHabitsDoneDates,
  listSleepGoalDates,
  type LocalDate,
} from '@mood-habit-journal/domain';
import type { Observable } from 'rxjs';
import type { Database } from './database';
import type { Table } from './define-table';
import { fetchHabitLogs } from './habit-logs';
import { fetchHabits } from './habits';
import { fetchHealthDays } from './health-days';
import { habitLogTable } from './models/habit-log-table';
import { habitTable } from './models/habit-table';
import { healthDayTable } from './models/health-day-table';
import { journalEntryTable } from './models/journal-entry-table';
import { moodEntryTable } from './models/mood-entry-table';
import { fetchRecords, observeTables, whereDateInRange } from './read-records';

export const SOURCE_TABLES_BY_CHALLENGE: Record<ChallengeKey, Table<unknown>[]> = {
  mood_streak: [moodEntryTable],
  journal_days: [journalEntryTable],
  all_habits: [habitTable, habitLogTable],
  mood_total: [moodEntryTable],
  sleep_days: [healthDayTable],
};

/** Returns the dates of `range` that count toward the challenge with `key`. */
export async function fetchQualifyingDates(
  database: Database,
  key: ChallengeKey,
  range: DateRange,
  isPaid: boolean,
): Promise<LocalDate[]> {
  switch (key) {
    case 'mood_streak':
    case 'mood_total':
      return fetchEntryDates(database, moodEntryTable, range);
    case 'journal_days':
      return fetchEntryDates(database, journalEntryTable, range);
    case 'all_habits':
      return listAllHabitsDoneDates(
        await fetchHabits(database),
        await fetchHabitLogs(database, range),
        isPaid,
      );
    case 'sleep_days':
      return listSleepGoalDates(await fetchHealthDays(database, range));
  }
}

/**
 * Emits the recent qualifying dates of `challenge`, or null if they cannot have completed it.
 * Its cost does not depend on the age of `challenge`.
 */
export function observeCompletionCandidates(
  database: Database,
  challenge: Challenge,
  today: LocalDate,
  isPaid: boolean,
): Observable<LocalDate[] | null> {
  const range = getRecentChallengeRange(challenge, today);
  return observeTables(database, SOURCE_TABLES_BY_CHALLENGE[challenge.key], async () => {
    const recentDates = await fetchQualifyingDates(database, challenge.key, range, isPaid);
    return isCompletionPossible(challenge, recentDates, today) ? recentDates : null;
  });
}

async function fetchEntryDates(
  database: Database,
  table: Table<{ date: LocalDate }>,
  range: DateRange,
): Promise<LocalDate[]> {
  const entries = await fetchRecords(database, table, whereDateInRange(range));
  return entries.map((entry) => entry.date);
}
