import { buildHabit, buildHabitLog } from '@mood-habit-journal/domain/testing';
import { createTestDatabase } from '../../test/test-database';
import { fetchHabitLogs, saveHabitLog } from './habit-logs';
import { fetchHabits } from './habits';

const JANUARY = { start: '2027-01-01', end: '2027-01-31' };

describe('saveHabitLog', () => {
  it.each([
    { title: 'an earlier day is ticked', date: '2027-01-02', done: true, expected: '2027-01-02' },
    { title: 'a later day is ticked', date: '2027-01-05', done: true, expected: '2027-01-04' },
    { title: 'the only log is unticked', date: '2027-01-04', done: false, expected: '2027-01-06' },
  ])('sets startDate to $expected when $title', async ({ date, done, expected }) => {
    const { database } = await createTestDatabase({
      habits: [buildHabit({ startDate: '2027-01-06' })],
    });
    await saveHabitLog(database, buildHabitLog({ date: '2027-01-04' }));

    await saveHabitLog(database, buildHabitLog({ date, done }));

    expect(await fetchHabits(database)).toMatchObject([{ startDate: expected }]);
  });

  it('stores one row for concurrent saves of one day', async () => {
    const { database } = await createTestDatabase({ habits: [buildHabit()] });
    const log = buildHabitLog();

    await Promise.all([saveHabitLog(database, log), saveHabitLog(database, log)]);

    expect(await fetchHabitLogs(database, JANUARY)).toEqual([log]);
  });

  it('rejects a log whose habit does not exist', async () => {
    const { database } = await createTestDatabase();

    await expect(saveHabitLog(database, buildHabitLog())).rejects.toThrow(
      'No habit has the id run',
    );
  });
});
