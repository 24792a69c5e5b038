import {
  type CheckIn,
  type DateRange,
  getDateParts,
  getYearRange,
  type LocalDate,
  type MoodEntry,
} from '@mood-habit-journal/domain';
import { Q } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';
import type { Database } from './database';
import { moodEntryTable } from './models/mood-entry-table';
import { fetchRecord, fetchRecords, observeTables, whereDateInRange } from './read-records';
import { prepareDelete, prepareSave, writeChanges } from './write-records';

export function fetchMoodEntry(database: Database, date: LocalDate): Promise<MoodEntry | null> {
  return fetchRecord(database, moodEntryTable, date);
}

/** Oldest first. */
export function fetchMoodEntries(database: Database, range: DateRange): Promise<MoodEntry[]> {
  return fetchRecords(database, moodEntryTable, whereDateInRange(range), Q.sortBy('date'));
}

/** Newest first. */
export function fetchLatestMoodEntries(database: Database, limit: number): Promise<MoodEntry[]> {
  return fetchRecords(database, moodEntryTable, Q.sortBy('date', Q.desc), Q.take(limit));
}

/** Returns dates up to `endDate`, newest first. A wrong clock can leave entries after today. */
export async function fetchLatestLoggedDates(
  database: Database,
  endDate: LocalDate,
  limit: number,
): Promise<LocalDate[]> {
  const entries = await fetchRecords(
    database,
    moodEntryTable,
    Q.where('date', Q.lte(endDate)),
    Q.sortBy('date', Q.desc),
    Q.take(limit),
  );
  return entries.map(({ date }) => date);
}

export function observeMoodEntry(
  database: Database,
  date: LocalDate,
): Observable<MoodEntry | null> {
  return observeTables(database, [moodEntryTable], () => fetchMoodEntry(database, date));
}

export function observeMoodEntries(database: Database, range: DateRange): Observable<MoodEntry[]> {
  return observeTables(database, [moodEntryTable], () => fetchMoodEntries(database, range));
}

export function observeLatestLoggedDates(
  database: Database,
  today: LocalDate,
  limit: number,
): Observable<LocalDate[]> {
  return observeTables(database, [moodEntryTable], () =>
    fetchLatestLoggedDates(database, today, limit),
  );
}

/** Emits each year that has a check-in up to `today`, newest first. Reads one row per year. */
export function observeLoggedYears(database: Database, today: LocalDate): Observable<number[]> {
  return observeTables(database, [moodEntryTable], async () => {
    const years: number[] = [];
    let [date] = await fetchLatestLoggedDates(database, today, 1);
    while (date) {
      const { year } = getDateParts(date);
      years.push(year);
      [date] = await fetchLatestLoggedDates(database, getYearRange(year - 1).end, 1);
    }
    return years;
  });
}

export function observeEarliestLoggedDate(database: Database): Observable<LocalDate | null> {
  return observeTables(database, [moodEntryTable], async () => {
    const [entry] = await fetchRecords(database, moodEntryTable, Q.sortBy('date'), Q.take(1));
    return entry?.date ?? null;
  });
}

export function saveMoodEntry(database: Database, checkIn: CheckIn, now: Date): Promise<void> {
  return writeChanges(database, async () => {
    const storedEntry = await fetchMoodEntry(database, checkIn.date);
    const updatedAt = now.getTime();
    const noteTime = storedEntry?.noteTime ?? updatedAt;
    return [prepareSave(database, moodEntryTable, { ...checkIn, noteTime, updatedAt })];
  });
}

export function deleteMoodEntry(database: Database, date: LocalDate): Promise<void> {
  return writeChanges(database, () => prepareDelete(database, moodEntryTable, Q.where('id', date)));
}
