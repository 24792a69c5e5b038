import type { DateRange } from '../local-date';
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
  const dates = [...moodEntries, ...journalEntries, ...doneLogs].map((record) => record.date);
  const sortedDates = [...new Set(dates)].sort();
  const start = sortedDates.at(0);
  const end = sortedDates.at(-1);
  return {
    dateRange: start && end ? { start, end } : null,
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
