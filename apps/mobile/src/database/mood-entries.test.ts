import { buildMoodEntry } from '@mood-habit-journal/domain/testing';
import { setReadOnly } from '../../test/node-sqlite-connection';
import { createTestDatabase } from '../../test/test-database';
import {
  deleteMoodEntry,
  fetchLatestMoodEntries,
  fetchMoodEntry,
  saveMoodEntry,
} from './mood-entries';

const DATE = '2027-01-06';
const CHECK_IN = { date: DATE, score: 4, tags: ['calm'] };
const STORED_ENTRY = buildMoodEntry({ date: DATE, score: 2, noteTime: 1000 });

it('stores one row for two concurrent saves of a date', async () => {
  const { database } = await createTestDatabase();

  await Promise.all([
    saveMoodEntry(database, CHECK_IN, new Date(1000)),
    saveMoodEntry(database, CHECK_IN, new Date(1000)),
  ]);

  expect(await fetchLatestMoodEntries(database, 10)).toHaveLength(1);
});

it('keeps noteTime when it updates an entry', async () => {
  const { database } = await createTestDatabase({ moodEntries: [STORED_ENTRY] });

  await saveMoodEntry(database, CHECK_IN, new Date(2000));

  expect(await fetchMoodEntry(database, DATE)).toEqual({
    ...CHECK_IN,
    noteTime: 1000,
    updatedAt: 2000,
  });
});

it('reads the committed entry after a failed save', async () => {
  const { database, connection } = await createTestDatabase({ moodEntries: [STORED_ENTRY] });
  setReadOnly(connection, true);

  await Promise.allSettled([saveMoodEntry(database, CHECK_IN, new Date(2000))]);

  expect(await fetchMoodEntry(database, DATE)).toEqual(STORED_ENTRY);
});

it('deletes an entry on the retry after a failed deletion', async () => {
  const { database, connection } = await createTestDatabase({ moodEntries: [STORED_ENTRY] });
  setReadOnly(connection, true);
  await Promise.allSettled([deleteMoodEntry(database, DATE)]);
  setReadOnly(connection, false);

  await deleteMoodEntry(database, DATE);

  expect(await fetchMoodEntry(database, DATE)).toBeNull();
});
