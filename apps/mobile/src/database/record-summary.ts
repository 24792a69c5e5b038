import type { LocalDate, RecordSummary } from '@mood-habit-journal/domain';
import { Q } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';
import type { Database } from './database';
import { moodEntryTable } from './models/mood-entry-table';
import { observeTables } from './read-records';
import { USER_RECORD_TABLES } from './user-record-tables';

interface SummaryRow extends Omit<RecordSummary, 'dateRange'> {
  start: LocalDate | null;
  end: LocalDate | null;
}

const SUMMARY_SQL = `
  select
    min(date) as start,
    max(date) as "end",
    (select count(*) from mood_entries) as moodEntryCount,
    (select count(*) from journal_entries) as journalEntryCount,
    (select count(*) from habits) as habitCount,
    (select count(*) from habit_logs where done) as doneLogCount
  from (
    select date from mood_entries
    union all select date from journal_entries
    union all select date from habit_logs where done
  )`;

/** Returns what `summarizeRecords` would for the stored records, without loading them. */
export async function fetchRecordSummary(database: Database): Promise<RecordSummary> {
  const query = database.get(moodEntryTable.name).query(Q.unsafeSqlQuery(SUMMARY_SQL));
  const [{ start, end, ...counts }] = (await query.unsafeFetchRaw()) as [SummaryRow];
  return { dateRange: start && end ? { start, end } : null, ...counts };
}

export function observeRecordSummary(database: Database): Observable<RecordSummary> {
  return observeTables(database, Object.values(USER_RECORD_TABLES), () =>
    fetchRecordSummary(database),
  );
}
