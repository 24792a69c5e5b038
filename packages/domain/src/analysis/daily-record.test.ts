import { describe, expect, it } from 'vitest';
import {
  buildUserData,
  buildHabit,
  buildHabitLog,
  buildMoodEntries,
  buildMoodEntry,
  buildMoodTag,
} from '../../testing';
import { buildDailyRecords, getAnalysisRange } from './daily-record';

const WEDNESDAY = '2027-01-06';
const RANGE = { start: '2027-01-04', end: WEDNESDAY };

function getWednesdayFactors(overrides) {
  const input = buildUserData({ moodEntries: [buildMoodEntry({ date: WEDNESDAY })], ...overrides });
  return buildDailyRecords(input, RANGE).at(-1).factors;
}

describe('getAnalysisRange', () => {
  it('covers the 365 days that end on the latest logged day', () => {
    expect(getAnalysisRange('2026-12-31')).toEqual({ start: '2026-01-01', end: '2026-12-31' });
  });
});

describe('buildDailyRecords', () => {
  it('returns a record for each date of the range', () => {
    const input = buildUserData({
      moodEntries: buildMoodEntries('2027-01-03', [1, 2, null, 4, 5]),
    });

    expect(buildDailyRecords(input, RANGE)).toEqual([
      { date: '2027-01-04', score: 2, factors: {} },
      { date: '2027-01-05', score: null, factors: {} },
      { date: '2027-01-06', score: 4, factors: {} },
    ]);
  });

  it.each([
    ['done', {}, [{ done: true }], { 'habit:run': true }],
    ['unticked', {}, [{ done: false }], { 'habit:run': false }],
    ['scheduled without a log', {}, [], { 'habit:run': false }],
    ['skipped', {}, [{ done: false, skipped: true }], {}],
    ['due on other weekdays', { weekdays: [1] }, [], {}],
    ['not started', { startDate: '2027-01-07' }, [], {}],
    ['archived', { archived: true }, [], {}],
  ])('maps a habit that is %s', (_, habit, logs, expectedFactors) => {
    const habitLogs = logs.map((log) => buildHabitLog({ date: WEDNESDAY, ...log }));

    expect(getWednesdayFactors({ habits: [buildHabit(habit)], habitLogs })).toEqual(
      expectedFactors,
    );
  });

  it.each([
    [8000, 420, { steps: true, sleep: true }],
    [7999, 419, { steps: false, sleep: false }],
    [0, null, { steps: false }],
    [null, null, {}],
  ])('maps %s steps and %s minutes of sleep to %j', (steps, sleepMinutes, expectedFactors) => {
    const healthDays = [{ date: WEDNESDAY, steps, sleepMinutes, syncedAt: 0 }];

    expect(getWednesdayFactors({ healthDays })).toEqual(expectedFactors);
  });

  it('keeps only the health factors on an unlogged day', () => {
    const healthDays = [{ date: WEDNESDAY, steps: 9000, sleepMinutes: null, syncedAt: 0 }];

    expect(getWednesdayFactors({ moodEntries: [], habits: [buildHabit()], healthDays })).toEqual({
      steps: true,
    });
  });

  it('maps the used context tags, but no feeling tag', () => {
    const moodEntries = [
      buildMoodEntry({ date: '2027-01-05', tags: ['friends'] }),
      buildMoodEntry({ date: WEDNESDAY, tags: ['happy', 'work'] }),
    ];

    expect(getWednesdayFactors({ moodEntries })).toEqual({
      'tag:work': true,
      'tag:friends': false,
    });
  });

  it('keeps the 20 most used context tags', () => {
    const keys = Array.from({ length: 25 }, (_, index) => `custom${index}`);
    const moodTags = keys.map((key) => buildMoodTag({ key }));
    const moodEntries = [
      buildMoodEntry({ date: '2027-01-05', tags: keys.slice(5) }),
      buildMoodEntry({ date: WEDNESDAY, tags: keys }),
    ];

    const factorIds = Object.keys(getWednesdayFactors({ moodEntries, moodTags }));

    expect(factorIds).toEqual(keys.slice(5).map((key) => `tag:${key}`));
  });
});
