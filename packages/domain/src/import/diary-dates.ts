import type { LocalDate } from '../local-date';
import type { ImportedDiary } from './imported-diary';

interface DatedRecord {
  date: LocalDate;
}

export function listDatedRecords(diary: ImportedDiary): DatedRecord[] {
  return [...diary.moodEntries, ...diary.journalEntries, ...diary.habitLogs];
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
