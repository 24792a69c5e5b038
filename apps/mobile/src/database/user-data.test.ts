import { copyFileSync, readFileSync } from 'node:fs';
import path from 'node:path';
import {
  DEFAULT_SETTINGS,
  parseBackup,
  serializeBackup,
  startChallenge,
} from '@mood-habit-journal/domain';
import {
  buildHabit,
  buildHabitLog,
  buildJournalEntry,
  buildMoodEntries,
  buildMoodEntry,
  buildMoodTag,
  buildUserData,
} from '@mood-habit-journal/domain/testing';
import { userDataArbitrary } from '@mood-habit-journal/domain/testing/user-data-arbitrary';
import fc from 'fast-check';
import { firstValueFrom } from 'rxjs';
import { BACKUP_V1_DATA } from '../../test/backup-fixture';
import { createTemporaryDatabasePath } from '../../test/temporary-database-path';
import { createTestDatabase } from '../../test/test-database';
import type { Database } from './database';
import type { Table } from './define-table';
import { fetchDeviceValue, saveDeviceValue } from './device-values';
import { fetchEntitlement } from './entitlement';
import { deleteJournalEntry, saveJournalEntry } from './journal-entries';
import { fetchRecordSummary } from './record-summary';
import { updateSettings } from './settings';
import { observeCanUndoRestore } from './undo-snapshots';
import { deleteAllData, fetchUserData, restoreUserData, undoRestore } from './user-data';
import { USER_RECORD_TABLES } from './user-record-tables';
import { saveRecord } from './write-records';

const NOW = new Date(2027, 0, 6, 12);
const DEVICE_VALUE = { key: 'installId', defaultValue: '' };
const ORIGINAL_DATA = buildUserData({
  journalEntries: [buildJournalEntry({ body: 'MARKER original' })],
});
const LARGE_BACKUP = buildUserData({
  moodEntries: buildMoodEntries('2020-01-01', Array(2500).fill(3)),
});

async function createOriginalDatabase(filePath?: string) {
  const { database, connection } = await createTestDatabase(ORIGINAL_DATA, filePath);
  await updateSettings(database, ORIGINAL_DATA.settings);
  return { database, connection };
}

async function createRestoredDatabase(filePath?: string) {
  const { database, connection } = await createOriginalDatabase(filePath);
  await restoreUserData(database, BACKUP_V1_DATA, NOW);
  return { database, connection };
}

function openVersion1Database() {
  const filePath = createTemporaryDatabasePath();
  copyFileSync(path.join(__dirname, 'fixtures/database-v1.sqlite'), filePath);
  return createTestDatabase({}, filePath);
}

function fetchCanUndo(database: Database) {
  return firstValueFrom(observeCanUndoRestore(database));
}

describe('the version 1 database fixture', () => {
  it('opens with the records of the version 1 backup', async () => {
    const { database } = await openVersion1Database();

    expect(await fetchUserData(database)).toEqual(BACKUP_V1_DATA);
  });

  it('is summarized by fetchRecordSummary', async () => {
    const { database } = await openVersion1Database();

    expect(await fetchRecordSummary(database)).toEqual({
      dateRange: { start: '2027-01-04', end: '2027-01-05' },
      moodEntryCount: 2,
      journalEntryCount: 1,
      habitCount: 2,
      doneLogCount: 2,
    });
  });
});

describe('restoreUserData', () => {
  it('returns identical records after backup and deletion, for any data', async () => {
    const property = fc.asyncProperty(userDataArbitrary, async ({ settings, ...records }) => {
      const { database } = await createTestDatabase(records);
      await updateSettings(database, { ...settings, healthEnabled: false, onboardingDone: true });
      const expectedData = await fetchUserData(database);
      const backupJson = serializeBackup(expectedData, NOW);
      await deleteAllData(database);

      await restoreUserData(database, parseBackup(Buffer.from(backupJson)), NOW);

      expect(await fetchUserData(database)).toEqual(expectedData);
    });

    await fc.assert(property, { seed: 5, numRuns: 40 });
  });

  it('keeps the entitlement', async () => {
    const { database } = await openVersion1Database();

    await restoreUserData(database, ORIGINAL_DATA, NOW);

    expect(await fetchEntitlement(database)).toMatchObject({ tier: 'trial' });
  });

  it('keeps the device values', async () => {
    const { database } = await createOriginalDatabase();
    await saveDeviceValue(database, DEVICE_VALUE, 'this-phone');

    await restoreUserData(database, BACKUP_V1_DATA, NOW);

    expect(await fetchDeviceValue(database, DEVICE_VALUE)).toBe('this-phone');
  });

  it('restores habits beyond the free limit', async () => {
    const { database } = await createOriginalDatabase();
    const habits = [...'abcdefg'].map((id) => buildHabit({ id }));

    await restoreUserData(database, buildUserData({ habits }), NOW);

    expect((await fetchUserData(database)).habits).toEqual(habits);
  });

  it('changes nothing if the disk fills up partway', async () => {
    const { database, connection } = await createOriginalDatabase();
    connection.executeScript('pragma max_page_count = 70');

    await expect(restoreUserData(database, LARGE_BACKUP, NOW)).rejects.toMatchObject({
      code: 'SQLITE_FULL',
    });

    expect(await fetchUserData(database)).toEqual(ORIGINAL_DATA);
  });

  it('leaves the old data on disk until it commits', async () => {
    const filePath = createTemporaryDatabasePath();
    const copyPath = createTemporaryDatabasePath();
    const { database } = await createOriginalDatabase(filePath);
    database.writeProgress.subscribe(() => {
      copyFileSync(filePath, copyPath);
      copyFileSync(`${filePath}-wal`, `${copyPath}-wal`);
    });

    await restoreUserData(database, LARGE_BACKUP, NOW);

    const copy = await createTestDatabase({}, copyPath);
    expect(await fetchUserData(copy.database)).toEqual(ORIGINAL_DATA);
  });
});

describe('undoRestore', () => {
  it('reinstates the replaced data after a restart', async () => {
    const filePath = createTemporaryDatabasePath();
    (await createRestoredDatabase(filePath)).connection.close();
    const { database } = await createTestDatabase({}, filePath);

    await undoRestore(database);

    expect(await fetchUserData(database)).toEqual(ORIGINAL_DATA);
  });

  it('is available once per restore', async () => {
    const { database } = await createRestoredDatabase();

    await undoRestore(database);

    expect(await fetchCanUndo(database)).toBe(false);
  });

  it('is unavailable if the restore replaced an empty diary', async () => {
    const { database } = await createTestDatabase();

    await restoreUserData(database, BACKUP_V1_DATA, NOW);

    expect(await fetchCanUndo(database)).toBe(false);
  });

  it('reverts only the last of several restores', async () => {
    const { database } = await createRestoredDatabase();
    await restoreUserData(database, buildUserData(), NOW);

    await undoRestore(database);

    expect(await fetchUserData(database)).toEqual(BACKUP_V1_DATA);
  });

  it('returns to the data from before several restores on its second call', async () => {
    const { database } = await createRestoredDatabase();
    await restoreUserData(database, BACKUP_V1_DATA, NOW);
    await restoreUserData(database, buildUserData(), NOW);

    await undoRestore(database);
    await undoRestore(database);

    expect(await fetchUserData(database)).toEqual(ORIGINAL_DATA);
  });

  it.each([
    ['moodEntries', false, buildMoodEntry({ date: '2027-01-05' })],
    ['moodTags', false, buildMoodTag()],
    ['habits', false, buildHabit()],
    ['habitLogs', false, buildHabitLog()],
    ['journalEntries', false, buildJournalEntry()],
    ['challenges', false, startChallenge('mood_streak', '2027-01-06')],
    ['challenges', true, { ...startChallenge('mood_streak', '2027-01-06'), state: 'completed' }],
    ['insights', true, BACKUP_V1_DATA.insights[0]],
    ['healthDays', true, BACKUP_V1_DATA.healthDays[0]],
  ] as const)('after a save to %s has the availability %s', async (key, expected, record) => {
    const { database } = await createRestoredDatabase();
    const table: Table<unknown> = USER_RECORD_TABLES[key];

    await saveRecord(database, table, record);

    expect(await fetchCanUndo(database)).toBe(expected);
  });

  it('rejects after the user has deleted a record', async () => {
    const { database } = await createRestoredDatabase();

    await deleteJournalEntry(database, '2027-01-05');

    await expect(undoRestore(database)).rejects.toThrow('requires an undo snapshot');
  });
});

describe('deleteAllData', () => {
  it('resets the user data to that of a fresh install', async () => {
    const { database } = await openVersion1Database();

    await deleteAllData(database);

    expect(await fetchUserData(database)).toEqual(buildUserData({ settings: DEFAULT_SETTINGS }));
  });

  it('removes the cached entitlement', async () => {
    const { database } = await openVersion1Database();

    await deleteAllData(database);

    expect(await fetchEntitlement(database)).toMatchObject({ tier: 'free', productId: null });
  });

  it('removes the undo snapshot', async () => {
    const { database } = await createRestoredDatabase();

    await deleteAllData(database);

    expect(await fetchCanUndo(database)).toBe(false);
  });

  it.each([
    ['database file', ''],
    ['write-ahead log', '-wal'],
  ])('leaves no deleted text in the %s', async (_description, suffix) => {
    const filePath = createTemporaryDatabasePath();
    const { database, connection } = await createOriginalDatabase(filePath);
    connection.executeScript('pragma wal_checkpoint');
    await saveJournalEntry(database, buildJournalEntry({ body: 'MARKER '.repeat(2000) }), NOW);
    await restoreUserData(database, ORIGINAL_DATA, NOW);
    expect(readFileSync(filePath + suffix).includes('MARKER')).toBe(true);

    await deleteAllData(database);

    expect(readFileSync(filePath + suffix).includes('MARKER')).toBe(false);
  });
});
