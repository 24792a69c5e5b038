import { buildMoodEntries, buildUserData } from '@mood-habit-journal/domain/testing';
import { firstValueFrom } from 'rxjs';
import { createTestDatabase } from '../../test/test-database';
import { observeIsBackupDue, saveBackupDate } from './backup-status';
import { restoreUserData } from './user-data';

const TODAY = '2027-01-06';

function buildLoggedDays(dayCount: number) {
  return buildUserData({ moodEntries: buildMoodEntries('2026-12-01', Array(dayCount).fill(3)) });
}

describe('observeIsBackupDue', () => {
  it.each([
    [29, false],
    [30, true],
  ])('with %i logged days and no backup emits %s', async (dayCount, expected) => {
    const { database } = await createTestDatabase(buildLoggedDays(dayCount));

    expect(await firstValueFrom(observeIsBackupDue(database, TODAY))).toBe(expected);
  });

  it.each([
    ['2026-12-01', true],
    ['2026-12-02', false],
  ])('with all of December logged and a backup on %s emits %s', async (backupDate, expected) => {
    const { database } = await createTestDatabase(buildLoggedDays(31));

    await saveBackupDate(database, backupDate);

    expect(await firstValueFrom(observeIsBackupDue(database, TODAY))).toBe(expected);
  });

  it('does not count the days that came from a backup file', async () => {
    const { database } = await createTestDatabase();

    await restoreUserData(database, buildLoggedDays(31), new Date(2027, 0, 6));

    expect(await firstValueFrom(observeIsBackupDue(database, TODAY))).toBe(false);
  });
});
