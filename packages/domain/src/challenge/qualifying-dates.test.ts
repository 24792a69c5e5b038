import { describe, expect, it } from 'vitest';
import { buildHabit, buildHabitLog } from '../../testing';
import { applyHabitInput } from '../habit';
import {
  canStartSleepChallenge,
  listAllHabitsDoneDates,
  listSleepGoalDates,
} from './qualifying-dates';

const WEDNESDAY_DATE = '2027-01-06';
const MONDAY = 1;

const buildLogs = (habitIds: string[]) =>
  habitIds.map((habitId) => buildHabitLog({ habitId, date: WEDNESDAY_DATE }));

const buildHealthDay = (sleepMinutes: number | null) => ({
  date: WEDNESDAY_DATE,
  steps: 9000,
  sleepMinutes,
  syncedAt: 0,
});

describe('listAllHabitsDoneDates', () => {
  const readHabit = buildHabit({ id: 'read' });

  it.each([
    { title: 'is done', habit: readHabit, doneIds: ['run', 'read'], expected: [WEDNESDAY_DATE] },
    { title: 'is missed', habit: readHabit, doneIds: ['run'], expected: [] },
    {
      title: 'is not due',
      habit: buildHabit({ id: 'read', weekdays: [MONDAY] }),
      doneIds: ['run'],
      expected: [WEDNESDAY_DATE],
    },
    {
      title: 'starts the next day',
      habit: buildHabit({ id: 'read', startDate: '2027-01-07' }),
      doneIds: ['run'],
      expected: [WEDNESDAY_DATE],
    },
    {
      title: 'is archived that day',
      habit: applyHabitInput(readHabit, { ...readHabit, archived: true }, WEDNESDAY_DATE),
      doneIds: ['run'],
      expected: [WEDNESDAY_DATE],
    },
    {
      title: 'is missed, then archived the next day',
      habit: applyHabitInput(readHabit, { ...readHabit, archived: true }, '2027-01-07'),
      doneIds: ['run'],
      expected: [],
    },
  ])('returns $expected if the second habit $title', ({ habit, doneIds, expected }) => {
    const dates = listAllHabitsDoneDates([buildHabit(), habit], buildLogs(doneIds), false);

    expect(dates).toEqual(expected);
  });

  it('requires at least one scheduled habit', () => {
    const habits = [buildHabit({ weekdays: [MONDAY] })];

    expect(listAllHabitsDoneDates(habits, buildLogs(['run']), false)).toEqual([]);
  });

  it('treats an unticked log as missed', () => {
    const logs = [buildHabitLog({ done: false })];

    expect(listAllHabitsDoneDates([buildHabit()], logs, false)).toEqual([]);
  });

  it.each([
    { isPaid: false, expected: [WEDNESDAY_DATE] },
    { isPaid: true, expected: [] },
  ])('returns $expected for a missed sixth habit with isPaid=$isPaid', ({ isPaid, expected }) => {
    const habits = ['a', 'b', 'c', 'd', 'e', 'f'].map((id, sort) => buildHabit({ id, sort }));

    const dates = listAllHabitsDoneDates(habits, buildLogs(['a', 'b', 'c', 'd', 'e']), isPaid);

    expect(dates).toEqual(expected);
  });
});

describe('listSleepGoalDates', () => {
  it.each([
    { sleepMinutes: null, expected: [] },
    { sleepMinutes: 419, expected: [] },
    { sleepMinutes: 420, expected: [WEDNESDAY_DATE] },
  ])('returns $expected for sleepMinutes=$sleepMinutes', ({ sleepMinutes, expected }) => {
    expect(listSleepGoalDates([buildHealthDay(sleepMinutes)])).toEqual(expected);
  });
});

describe('canStartSleepChallenge', () => {
  it.each([
    { title: 'sleep data', isEnabled: true, healthDays: [buildHealthDay(300)], expected: true },
    { title: 'only steps', isEnabled: true, healthDays: [buildHealthDay(null)], expected: false },
    { title: 'no health days', isEnabled: true, healthDays: [], expected: false },
    {
      title: 'health disabled',
      isEnabled: false,
      healthDays: [buildHealthDay(480)],
      expected: false,
    },
  ])('returns $expected with $title', ({ isEnabled, healthDays, expected }) => {
    expect(canStartSleepChallenge(isEnabled, healthDays)).toBe(expected);
  });
});
