import type { DateRange, LocalDate } from '../local-date';
import type { ImportedDiary } from './imported-diary';

interface DatedRecord {
  date: LocalDate;
}

export function listDatedRecords(diary: ImportedDiary): DatedRecord[] {
  return [...diary.moodEntries, ...diary.journalEntries, ...diary.habitLogs];
}

/** Returns null if `records` is empty. */
export function findDateRange(records: DatedRecord[]): DateRange | null {
  const dates = records.map(({ date }) => date);
  if (dates.length === 0) {
    return null;
  }
  return {
    start: dates.reduce((a, b) => (a < b ? a : b)),
    end: dates.reduce((a, b) => (a > b ? a : b)),
  };
}

export function removeFutureRecords(diary: ImportedDiary, today: LocalDate): ImportedDiary {
  const isPastOrToday = ({ date }: DatedRecord): boolean => date <= today;
  return {
    ...diary,
    moodEntries: diary.moodEntries.filter(isPastOrToday),
    journalEntries: diary.journalEntries.filter(isPastOrToday),
    habitLogs: diary.habitLogs.filter(isPastOrToday),
  };
}

/** Returns the `records` whose date has none of `existingRecords`. */
export function removeExistingDates<Item extends DatedRecord>(
  records: Item[],
  existingRecords: DatedRecord[],
): Item[] {
  const existingDates = new Set(existingRecords.map(({ date }) => date));
  return records.filter(({ date }) => !existingDates.has(date));
}
