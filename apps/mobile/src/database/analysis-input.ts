import type { AnalysisInput, DateRange } from '@mood-habit-journal/domain';
import type { Observable } from 'rxjs';
import type { Database } from './database';
import { fetchHabitLogs } from './habit-logs';
import { fetchHabits } from './habits';
import { fetchHealthDays } from './health-days';
import { habitLogTable } from './models/habit-log-table';
import { habitTable } from './models/habit-table';
import { healthDayTable } from './models/health-day-table';
import { moodEntryTable } from './models/mood-entry-table';
import { moodTagTable } from './models/mood-tag-table';
import { fetchMoodEntries } from './mood-entries';
import { fetchMoodTags } from './mood-tags';
import { observeTables } from './read-records';

/** Returns the input of `buildDailyRecords`. Its cost depends on `range`, not on the diary's age. */
export async function fetchAnalysisInput(
  database: Database,
  range: DateRange,
): Promise<AnalysisInput> {
  const [moodEntries, moodTags, habits, habitLogs, healthDays] = await Promise.all([
    fetchMoodEntries(database, range),
    fetchMoodTags(database),
    fetchHabits(database),
    fetchHabitLogs(database, range),
    fetchHealthDays(database, range),
  ]);
  return { moodEntries, moodTags, habits, habitLogs, healthDays };
}

export function observeAnalysisInput(
  database: Database,
  range: DateRange,
): Observable<AnalysisInput> {
  const tables = [moodEntryTable, moodTagTable, habitTable, habitLogTable, healthDayTable];
  return observeTables(database, tables, () => fetchAnalysisInput(database, range));
}
