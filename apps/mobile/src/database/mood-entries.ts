import type { CheckIn, DateRange, LocalDate, MoodEntry } from '@mood-habit-journal/domain';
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

export function observeMoodEntry(
  database: Database,
  date: LocalDate,
): Observable<MoodEntry | null> {
  return observeTables(database, [moodEntryTable], () => fetchMoodEntry(database, date));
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
