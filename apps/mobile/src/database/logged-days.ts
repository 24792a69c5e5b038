import {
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
import { fetchLatestMoodEntries, fetchMoodEntries } from './mood-entries';
import { fetchRecords, observeTables } from './read-records';

export function observeMoodEntries(database: Database, range: DateRange): Observable<MoodEntry[]> {
  return observeTables(database, [moodEntryTable], () => fetchMoodEntries(database, range));
}

/** Newest first. */
export function observeLatestLoggedDates(
  database: Database,
  limit: number,
): Observable<LocalDate[]> {
  return observeTables(database, [moodEntryTable], async () =>
    (await fetchLatestMoodEntries(database, limit)).map(({ date }) => date),
  );
}

/** Emits each year that has a check-in, newest first. Reads one row per year. */
export function observeLoggedYears(database: Database): Observable<number[]> {
  return observeTables(database, [moodEntryTable], async () => {
    const years: number[] = [];
    let [entry] = await fetchLatestMoodEntries(database, 1);
    while (entry) {
      const { year } = getDateParts(entry.date);
      years.push(year);
      [entry] = await fetchRecords(
        database,
        moodEntryTable,
        Q.where('date', Q.lt(getYearRange(year).start)),
        Q.sortBy('date', Q.desc),
        Q.take(1),
      );
    }
    return years;
  });
}
