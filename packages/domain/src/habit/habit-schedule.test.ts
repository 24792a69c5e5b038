import { describe, expect, it } from 'vitest';
import { buildHabit, buildHabitLog } from '../../testing';
import { getHabitDayStatus, isHabitDue, isHabitScheduled } from './habit-schedule';

describe('isHabitDue', () => {
  it.each([
    { weekday: 'Saturday', date: '2027-01-02', expected: false },
    { weekday: 'Sunday', date: '2027-01-03', expected: true },
    { weekday: 'Monday', date: '2027-01-04', expected: false },
  ])('returns $expected on a $weekday for weekday 0', ({ date, expected }) => {
    expect(isHabitDue(buildHabit({ weekdays: [0] }), date)).toBe(expected);
  });

  it('returns true before the creation of a daily habit', () => {
    expect(isHabitDue(buildHabit({ startDate: '2027-01-06' }), '2027-01-05')).toBe(true);
  });
});

describe('isHabitScheduled', () => {
  it.each([
    { date: '2027-01-05', expected: false },
    { date: '2027-01-06', expected: true },
  ])('returns $expected on $date for a habit that starts on 2027-01-06', ({ date, expected }) => {
    expect(isHabitScheduled(buildHabit({ startDate: '2027-01-06' }), date)).toBe(expected);
  });
});

describe('getHabitDayStatus', () => {
  it.each([
    { title: 'no log', log: undefined, expected: 'missed' },
    { title: 'an unticked log', log: buildHabitLog({ done: false }), expected: 'missed' },
    { title: 'a done log', log: buildHabitLog(), expected: 'done' },
    {
      title: 'a skipped log',
      log: buildHabitLog({ done: false, skipped: true }),
      expected: 'unscheduled',
    },
  ])('returns $expected for $title', ({ log, expected }) => {
    expect(getHabitDayStatus(buildHabit(), '2027-01-06', log)).toBe(expected);
  });
});
