import { describe, expect, it } from 'vitest';

import {
  normalizeReminderTimes,
  parseReminderTime,
  serializeReminderTime,
  suggestReminderTime,
} from './reminder-time';

describe.each([
  ['00:00', { hour: 0, minute: 0 }],
  ['09:05', { hour: 9, minute: 5 }],
  ['23:59', { hour: 23, minute: 59 }],
])('the reminder time %s', (time, timeOfDay) => {
  it('is parsed', () => {
    expect(parseReminderTime(time)).toEqual(timeOfDay);
  });

  it('is serialized', () => {
    expect(serializeReminderTime(timeOfDay)).toBe(time);
  });
});

describe('normalizeReminderTimes', () => {
  it('returns the distinct times in ascending order', () => {
    expect(normalizeReminderTimes(['21:00', '08:30', '21:00'])).toEqual(['08:30', '21:00']);
  });
});

describe('suggestReminderTime', () => {
  it.each([
    { times: [], maxCount: 3, expected: '21:00' },
    { times: ['21:00'], maxCount: 3, expected: '09:00' },
    { times: ['09:00', '21:00'], maxCount: 3, expected: '13:00' },
    { times: ['07:00', '08:00', '10:00'], maxCount: 3, expected: undefined },
    { times: ['07:00'], maxCount: 1, expected: undefined },
  ])('returns $expected for $times with maxCount $maxCount', ({ times, maxCount, expected }) => {
    expect(suggestReminderTime(times, maxCount)).toBe(expected);
  });
});
