import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { buildHabit } from '../../testing';
import { applyHabitInput, createHabit, type HabitInput, habitInputSchema } from './habit-input';
import { isHabitScheduled } from './habit-schedule';

const INPUT: HabitInput = {
  name: 'Run',
  icon: 'walk',
  color: 'violet',
  frequency: 'daily',
  weekdays: [],
  archived: false,
};
const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];

describe('habitInputSchema', () => {
  it.each([
    { title: 'an empty name', fields: { name: '' }, expected: ['nameRequired'] },
    { title: 'a blank name', fields: { name: ' \t\u3000' }, expected: ['nameRequired'] },
    { title: 'a name of 1 character', fields: { name: '走' }, expected: undefined },
    { title: 'a name of 40 characters', fields: { name: 'a'.repeat(40) }, expected: undefined },
    { title: 'a name of 40 emoji', fields: { name: '🏃'.repeat(40) }, expected: undefined },
    {
      title: 'a name of 41 characters',
      fields: { name: 'a'.repeat(41) },
      expected: ['nameTooLong'],
    },
    { title: 'no weekday', fields: { frequency: 'weekdays' }, expected: ['weekdayRequired'] },
    { title: 'one weekday', fields: { frequency: 'weekdays', weekdays: [0] }, expected: undefined },
  ])('reports $expected for $title', ({ fields, expected }) => {
    const { issues } = v.safeParse(habitInputSchema, { ...INPUT, ...fields });

    expect(issues?.map((issue) => issue.message)).toEqual(expected);
  });

  it('trims the name', () => {
    expect(v.parse(habitInputSchema, { ...INPUT, name: ' Run ' }).name).toBe('Run');
  });
});

describe('createHabit', () => {
  it('starts the schedule on the local day of creation', () => {
    const habit = createHabit(INPUT, 'run', 0, new Date(2027, 0, 6, 23, 59));

    expect(habit).toMatchObject({
      startDate: '2027-01-06',
      scheduleHistory: [{ start: '2027-01-06', weekdays: EVERY_WEEKDAY }],
    });
  });
});

describe('applyHabitInput', () => {
  it('adds no period if the schedule is unchanged', () => {
    const habit = applyHabitInput(buildHabit(), { ...INPUT, name: 'Jog' }, '2027-01-06');

    expect(habit).toMatchObject({ name: 'Jog', scheduleHistory: [{ start: '2026-01-01' }] });
  });

  it('starts a period today if the frequency changes', () => {
    const input: HabitInput = { ...INPUT, frequency: 'weekdays', weekdays: [3, 1] };

    expect(applyHabitInput(buildHabit(), input, '2027-01-06').scheduleHistory).toEqual([
      { start: '2026-01-01', weekdays: EVERY_WEEKDAY },
      { start: '2027-01-06', weekdays: [1, 3] },
    ]);
  });

  it('keeps only the last change of a day', () => {
    const archivedHabit = applyHabitInput(buildHabit(), { ...INPUT, archived: true }, '2027-01-06');

    expect(applyHabitInput(archivedHabit, INPUT, '2027-01-06').scheduleHistory).toEqual([
      { start: '2026-01-01', weekdays: EVERY_WEEKDAY },
      { start: '2027-01-06', weekdays: EVERY_WEEKDAY },
    ]);
  });

  it.each([
    { date: '2027-01-05', expected: true },
    { date: '2027-01-06', expected: false },
    { date: '2027-01-09', expected: false },
    { date: '2027-01-10', expected: true },
  ])(
    'gives scheduled=$expected on $date if archived from the 6th to the 10th',
    ({ date, expected }) => {
      const archivedHabit = applyHabitInput(
        buildHabit(),
        { ...INPUT, archived: true },
        '2027-01-06',
      );

      const habit = applyHabitInput(archivedHabit, INPUT, '2027-01-10');

      expect(isHabitScheduled(habit, date)).toBe(expected);
    },
  );
});
