import { afterEach, describe, expect, it, vi } from 'vitest';

import { buildHabit, buildHabitLog } from '../../testing';
import { areDueHabitsDone, planReminderTimestamps } from './reminder-plan';

const WEDNESDAY = '2027-01-06';
const THREE_TIMES = ['09:00', '13:00', '21:00'];

describe('areDueHabitsDone', () => {
  it.each([
    ['no habits', [], [], true],
    ['a done habit', [buildHabit()], [buildHabitLog()], true],
    ['a skipped habit', [buildHabit()], [buildHabitLog({ done: false, skipped: true })], true],
    ['a habit that is due on another weekday', [buildHabit({ weekdays: [1] })], [], true],
    ['an archived habit', [buildHabit({ archived: true })], [], true],
    ['a habit without a log', [buildHabit()], [], false],
    ['a habit whose log is not done', [buildHabit()], [buildHabitLog({ done: false })], false],
    ['a log of another date', [buildHabit()], [buildHabitLog({ date: '2027-01-05' })], false],
    [
      'one of two habits done',
      [buildHabit(), buildHabit({ id: 'read' })],
      [buildHabitLog()],
      false,
    ],
  ])('evaluates %s', (_title, habits, logs, expected) => {
    expect(areDueHabitsDone(habits, logs, WEDNESDAY)).toBe(expected);
  });
});

describe('planReminderTimestamps', () => {
  afterEach(() => vi.unstubAllEnvs());

  it('returns nothing without reminder times', () => {
    expect(planReminderTimestamps([], new Date('2027-01-06T12:00'), null)).toEqual([]);
  });

  it.each([
    ['2027-01-06T08:00:00', null, '2027-01-06T09:00'],
    ['2027-01-06T12:59:00', null, '2027-01-06T13:00'],
    ['2027-01-06T12:59:59', null, '2027-01-06T21:00'],
    ['2027-12-31T22:00:00', null, '2028-01-01T09:00'],
    ['2028-02-28T22:00:00', null, '2028-02-29T09:00'],
    ['2027-01-06T08:00:00', '2027-01-06', '2027-01-07T09:00'],
    ['2027-01-07T00:00:00', '2027-01-06', '2027-01-07T09:00'],
  ])('at %s with completedDate %s, starts at %s', (now, completedDate, expected) => {
    const timestamps = planReminderTimestamps(THREE_TIMES, new Date(now), completedDate);

    expect(timestamps[0]).toBe(Date.parse(expected));
  });

  it('returns at most 64 timestamps', () => {
    const timestamps = planReminderTimestamps(THREE_TIMES, new Date('2027-01-06T08:00'), null);

    expect(timestamps).toHaveLength(64);
  });

  it.each([
    [['21:00'], '2027-01-06T08:00', '2027-02-05T21:00'],
    [['21:00', '09:00'], '2027-01-06T08:00', '2027-02-05T21:00'],
    [THREE_TIMES, '2027-01-06T08:00', '2027-01-27T09:00'],
    [THREE_TIMES, '2027-01-06T20:00', '2027-01-27T21:00'],
  ])('plans %j at least three weeks beyond %s', (times, now, expected) => {
    expect(planReminderTimestamps(times, new Date(now), null).at(-1)).toBe(Date.parse(expected));
  });

  it.each([
    ['Pacific/Kiritimati', '2027-01-06', ['2027-01-06T07:00Z', '2027-01-07T07:00Z']],
    ['Pacific/Pago_Pago', '2027-01-06', ['2027-01-07T08:00Z', '2027-01-08T08:00Z']],
    ['Asia/Kathmandu', '2027-01-06', ['2027-01-06T15:15Z', '2027-01-07T15:15Z']],
    ['America/Santiago', '2027-09-04', ['2027-09-05T01:00Z', '2027-09-06T00:00Z']],
    ['Australia/Lord_Howe', '2027-04-03', ['2027-04-03T10:00Z', '2027-04-04T10:30Z']],
  ])('keeps the wall-clock time in %s from %s', (timeZone, date, expected) => {
    vi.stubEnv('TZ', timeZone);

    const timestamps = planReminderTimestamps(['21:00'], new Date(`${date}T12:00`), null);

    expect(timestamps.slice(0, 2)).toEqual(expected.map(Date.parse));
  });

  it('merges two times that daylight saving maps to one instant', () => {
    vi.stubEnv('TZ', 'America/Santiago');
    const now = new Date('2027-09-04T12:00');

    const timestamps = planReminderTimestamps(['00:30', '01:30'], now, null);

    expect(timestamps.slice(0, 2)).toEqual(
      ['2027-09-05T04:30Z', '2027-09-06T03:30Z'].map(Date.parse),
    );
  });
});
