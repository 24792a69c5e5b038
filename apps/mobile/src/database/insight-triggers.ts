import type { Observable } from 'rxjs';
import type { Database } from './database';
import { habitLogTable } from './models/habit-log-table';
import { habitTable } from './models/habit-table';
import { healthDayTable } from './models/health-day-table';
import { insightTable } from './models/insight-table';
import { moodEntryTable } from './models/mood-entry-table';
import { moodTagTable } from './models/mood-tag-table';
import { settingsTable } from './models/settings-table';

const TABLES_BY_TASK = {
  firstInsight: [
    settingsTable,
    moodEntryTable,
    moodTagTable,
    habitTable,
    habitLogTable,
    healthDayTable,
  ],
  paidInsights: [settingsTable, moodEntryTable],
  requestQueue: [settingsTable, moodEntryTable, insightTable],
};

/** Emits on subscription, and after each write that can give `task` new work. Reads no rows. */
export function observeInsightTriggers(
  database: Database,
  task: keyof typeof TABLES_BY_TASK,
): Observable<unknown> {
  return database.withChangesForTables(TABLES_BY_TASK[task].map((table) => table.name));
}
