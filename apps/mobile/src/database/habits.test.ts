import { isHabitScheduled } from '@mood-habit-journal/domain';
import { buildHabit, buildHabitLog } from '@mood-habit-journal/domain/testing';
import { setReadOnly } from '../../test/node-sqlite-connection';
import { createTestDatabase } from '../../test/test-database';
import { fetchHabitLogs } from './habit-logs';
import { deleteHabit, fetchHabits, moveHabit, saveHabit } from './habits';

const TODAY = '2027-01-06';
const NOW = new Date(`${TODAY}T12:00`);

describe('saveHabit', () => {
  it('adds a new habit after the last one', async () => {
    const { database } = await createTestDatabase({ habits: [buildHabit({ sort: 7 })] });

    await saveHabit(database, 'read', buildHabit({ name: 'Read' }), NOW);

    expect(await fetchHabits(database)).toMatchObject([{ id: 'run' }, { id: 'read', sort: 8 }]);
  });

  it.each([
    { done: true, expected: true },
    { done: false, expected: false },
  ])(
    'leaves the day of archiving scheduled=$expected if done=$done',
    async ({ done, expected }) => {
      const habit = buildHabit();
      const { database } = await createTestDatabase({
        habits: [habit],
        habitLogs: [buildHabitLog({ done })],
      });

      await saveHabit(database, 'run', { ...habit, archived: true }, NOW);

      const storedHabits = await fetchHabits(database);
      expect(storedHabits.map((stored) => isHabitScheduled(stored, TODAY))).toEqual([expected]);
    },
  );
});

describe('moveHabit', () => {
  it.each([
    { id: 'c', offset: -1, expectedOrder: 'cadb' },
    { id: 'c', offset: 1, expectedOrder: 'adcb' },
    { id: 'a', offset: -1, expectedOrder: 'acdb' },
    { id: 'd', offset: 1, expectedOrder: 'acdb' },
  ])('moves $id by $offset among the active habits', async ({ id, offset, expectedOrder }) => {
    const habits = [...'abcd'].map((id, sort) => buildHabit({ id, sort, archived: id === 'b' }));
    const { database } = await createTestDatabase({ habits });

    await moveHabit(database, id, offset);

    expect((await fetchHabits(database)).map((habit) => habit.id).join('')).toBe(expectedOrder);
  });
});

describe('deleteHabit', () => {
  it("deletes only that habit's logs", async () => {
    const { database } = await createTestDatabase({
      habits: [buildHabit(), buildHabit({ id: 'read' })],
      habitLogs: [buildHabitLog(), buildHabitLog({ habitId: 'read' })],
    });

    await deleteHabit(database, 'run');

    expect(await fetchHabitLogs(database, { start: TODAY, end: TODAY })).toMatchObject([
      { habitId: 'read' },
    ]);
  });

  it('succeeds when retried after a failed write', async () => {
    const { database, connection } = await createTestDatabase({
      habits: [buildHabit()],
      habitLogs: [buildHabitLog()],
    });
    setReadOnly(connection, true);
    await Promise.allSettled([deleteHabit(database, 'run')]);
    setReadOnly(connection, false);

    await deleteHabit(database, 'run');

    expect(await fetchHabits(database)).toEqual([]);
  });
});
