import { describe, expect, it } from 'vitest';
import { buildHabit } from '../../testing';
import {
  canActivateHabit,
  canSaveHabit,
  getReadOnlyHabitIds,
  getWritableHabits,
} from './habit-limit';

const ARCHIVED_HABIT = buildHabit({ id: 'archived', archived: true, sort: 0 });
const buildHabits = (sorts: number[]) => sorts.map((sort) => buildHabit({ id: `h${sort}`, sort }));
const SEVEN_ACTIVE_HABITS = [ARCHIVED_HABIT, ...buildHabits([7, 1, 6, 2, 5, 3, 4])];

describe('canActivateHabit', () => {
  it.each([
    { sorts: [1, 2, 3, 4], isPaid: false, expected: true },
    { sorts: [1, 2, 3, 4, 5], isPaid: false, expected: false },
    { sorts: [1, 2, 3, 4, 5, 6], isPaid: false, expected: false },
    { sorts: [1, 2, 3, 4, 5], isPaid: true, expected: true },
  ])(
    'returns $expected for $sorts.length active habits with isPaid=$isPaid',
    ({ sorts, isPaid, expected }) => {
      expect(canActivateHabit(buildHabits(sorts), isPaid)).toBe(expected);
    },
  );

  it('does not count archived habits', () => {
    expect(canActivateHabit([ARCHIVED_HABIT, ...buildHabits([1, 2, 3, 4])], false)).toBe(true);
  });
});

describe('getWritableHabits', () => {
  it.each([
    { isPaid: false, expectedSorts: [1, 2, 3, 4, 5] },
    { isPaid: true, expectedSorts: [1, 2, 3, 4, 5, 6, 7] },
  ])(
    'returns the active habits $expectedSorts with isPaid=$isPaid',
    ({ isPaid, expectedSorts }) => {
      const habits = getWritableHabits(SEVEN_ACTIVE_HABITS, isPaid);

      expect(habits.map((habit) => habit.sort)).toEqual(expectedSorts);
    },
  );
});

describe('getReadOnlyHabitIds', () => {
  it.each([
    { isPaid: false, expectedIds: ['h6', 'h7'] },
    { isPaid: true, expectedIds: [] },
  ])('returns $expectedIds with isPaid=$isPaid', ({ isPaid, expectedIds }) => {
    expect([...getReadOnlyHabitIds(SEVEN_ACTIVE_HABITS, isPaid)]).toEqual(expectedIds);
  });
});

describe('canSaveHabit over the free limit', () => {
  it.each([
    { title: 'adding', id: 'new', archived: false, expected: false },
    { title: 'unarchiving', id: 'archived', archived: false, expected: false },
    { title: 'editing the fifth habit', id: 'h5', archived: false, expected: true },
    { title: 'editing the sixth habit', id: 'h6', archived: false, expected: false },
    { title: 'archiving the sixth habit', id: 'h6', archived: true, expected: true },
  ])('returns $expected for $title', ({ id, archived, expected }) => {
    expect(canSaveHabit(SEVEN_ACTIVE_HABITS, { id, archived }, false)).toBe(expected);
  });
});
