import { describe, expect, it } from 'vitest';
import { buildMoodEntries } from '../../testing';
import { calculateWeekdayMoods, findMostStableWeekday } from './weekday-mood';

const SUNDAY = '2026-03-01';
// Only Tuesday has the same score in both weeks.
const LOW_WEEK = [2, 2, 3, 2, 2, 2, 2];
const HIGH_WEEK = [4, 4, 3, 4, 4, 4, 4];

const calculateForWeeks = (weeks) => calculateWeekdayMoods(buildMoodEntries(SUNDAY, weeks.flat()));

describe('calculateWeekdayMoods', () => {
  it('returns the statistics of each weekday that has a score', () => {
    const weeks = [1, 3, 5].map((score) => [null, score, null, null, null, null, null]);

    expect(calculateForWeeks(weeks)).toEqual([
      { weekday: 1, dayCount: 3, meanScore: 3, standardDeviation: 2 },
    ]);
  });
});

describe('findMostStableWeekday', () => {
  it.each([
    [3, false],
    [25, false],
    [26, true],
  ])(
    'returns the lowest deviation after %i weeks, with isEstablished %s',
    (weekCount, isEstablished) => {
      const weeks = [HIGH_WEEK, ...Array(weekCount - 1).fill(LOW_WEEK)];

      expect(findMostStableWeekday(calculateForWeeks(weeks))).toMatchObject({
        weekday: 2,
        isEstablished,
      });
    },
  );

  it.each([
    ['one weekday has two scores', [HIGH_WEEK, LOW_WEEK, LOW_WEEK.slice(0, 6)]],
    ['one weekday has no score', [HIGH_WEEK, LOW_WEEK, LOW_WEEK].map((week) => week.with(0, null))],
    ['weekdays are tied', [LOW_WEEK, LOW_WEEK, LOW_WEEK]],
  ])('returns null if %s', (_, weeks) => {
    expect(findMostStableWeekday(calculateForWeeks(weeks))).toBeNull();
  });
});
