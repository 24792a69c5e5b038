import { type DateRange, findDateRange } from '../local-date';
import type { UserRecords } from '../user-data';

export interface RecordSummary {
  /** Covers check-ins, journal entries and done habit logs. Null if there are none. */
  dateRange: DateRange | null;
  moodEntryCount: number;
  journalEntryCount: number;
  habitCount: number;
  doneLogCount: number;
}

export function summarizeRecords(records: UserRecords): RecordSummary {
  const { moodEntries, journalEntries, habits, habitLogs } = records;
  const doneLogs = habitLogs.filter((log) => log.done);

  return {
    dateRange: findDateRange([...moodEntries, ...journalEntries, ...doneLogs]),
    moodEntryCount: moodEntries.length,
    journalEntryCount: journalEntries.length,
    habitCount: habits.length,
    doneLogCount: doneLogs.length,
  };
}

/** Ignores insights and health days, which the app writes by itself. */
export function isEmptyDiary({
  moodEntries,
  moodTags,
  journalEntries,
  habits,
  challenges,
}: UserRecords): boolean {
  return [moodEntries, moodTags, journalEntries, habits, challenges].every(
    (records) => records.length === 0,
  );
}
