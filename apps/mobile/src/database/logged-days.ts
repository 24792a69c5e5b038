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
import { fetchMoodEntries } from './mood-entries';
import { fetchRecords, observeTables } from './read-records';

export function observeMoodEntries(database: Database, range: DateRange): Observable<MoodEntry[]> {
  return observeTables(database, [moodEntryTable], () => fetchMoodEntries(database, range));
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
