import { mergeWithDefaultTags, type MoodTag, sortTagsByUsage } from '@mood-habit-journal/domain';
import { Q } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';
import type { Database } from './database';
import { moodTagTable } from './models/mood-tag-table';
import { fetchLatestMoodEntries } from './mood-entries';
import { fetchRecords, observeTables } from './read-records';
import { saveRecord } from './write-records';

// Bounds the cost of the ranking, and lets it follow changes in the user's life.
const USAGE_ENTRY_COUNT = 90;

/** Returns the default and custom tags, including hidden ones. */
export async function fetchMoodTags(database: Database): Promise<MoodTag[]> {
  return mergeWithDefaultTags(await fetchRecords(database, moodTagTable, Q.sortBy('custom_label')));
}

export function observeMoodTags(database: Database): Observable<MoodTag[]> {
  return observeTables(database, [moodTagTable], () => fetchMoodTags(database));
}

/** A check-in does not rank again, so the tags on screen keep their order. */
export function observeMoodTagsByUsage(database: Database): Observable<MoodTag[]> {
  return observeTables(database, [moodTagTable], async () =>
    sortTagsByUsage(
      await fetchMoodTags(database),
      await fetchLatestMoodEntries(database, USAGE_ENTRY_COUNT),
    ),
  );
}

export function saveMoodTag(database: Database, tag: MoodTag): Promise<void> {
  return saveRecord(database, moodTagTable, tag);
}
