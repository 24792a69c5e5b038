import {
  foldText,
  getJournalPreview,
  type JournalEntry,
  type LocalDate,
  type MoodScore,
} from '@mood-habit-journal/domain';
import { Q } from '@nozbe/watermelondb';
import { defer, type Observable } from 'rxjs';
import type { Database } from './database';
import { journalEntryTable } from './models/journal-entry-table';
import { moodEntryTable } from './models/mood-entry-table';
import { fetchRecord, fetchRecords, observeTables } from './read-records';
import { prepareDelete, prepareSave, writeChanges } from './write-records';

export const JOURNAL_PAGE_SIZE = 40;

export interface JournalListItem {
  date: LocalDate;
  preview: string;
  score: MoodScore | null;
}

export function observeJournalEntry(
  database: Database,
  date: LocalDate,
): Observable<JournalEntry | null> {
  return observeTables(database, [journalEntryTable], () =>
    fetchRecord(database, journalEntryTable, date),
  );
}

/** Emits once, after pending writes, so that a reopened editor starts from the text it last saved. */
export function observeInitialJournalEntry(
  database: Database,
  date: LocalDate,
): Observable<JournalEntry | null> {
  return defer(() => database.read(() => fetchRecord(database, journalEntryTable, date)));
}

/** Emits the newest `limit` entries whose body contains `searchText`. */
export function observeJournalList(
  database: Database,
  searchText: string,
  limit: number,
): Observable<JournalListItem[]> {
  return observeTables(database, [journalEntryTable, moodEntryTable], async () => {
    const entries = await fetchRecords(
      database,
      journalEntryTable,
      Q.where('folded_body', Q.includes(foldText(searchText))),
      Q.sortBy('date', Q.desc),
      Q.take(limit),
    );
    const dates = entries.map((entry) => entry.date);
    const moodEntries = await fetchRecords(database, moodEntryTable, Q.where('id', Q.oneOf(dates)));
    const scoresByDate = new Map(moodEntries.map((entry) => [entry.date, entry.score]));
    return entries.map(({ date, body }) => ({
      date,
      preview: getJournalPreview(body, searchText),
      score: scoresByDate.get(date) ?? null,
    }));
  });
}

/** Deletes the entry if `body` is blank. A stored entry keeps its prompt. */
export function saveJournalEntry(
  database: Database,
  { date, prompt, body }: Pick<JournalEntry, 'date' | 'prompt' | 'body'>,
  now: Date,
): Promise<void> {
  if (body.trim() === '') {
    return deleteJournalEntry(database, date);
  }
  return writeChanges(database, async () => {
    const updatedAt = now.getTime();
    const storedEntry = await fetchRecord(database, journalEntryTable, date);
    const entry = storedEntry ?? { date, prompt, createdAt: updatedAt };
    return [prepareSave(database, journalEntryTable, { ...entry, body, updatedAt })];
  });
}

export function deleteJournalEntry(database: Database, date: LocalDate): Promise<void> {
  return writeChanges(database, () =>
    prepareDelete(database, journalEntryTable, Q.where('id', date)),
  );
}
