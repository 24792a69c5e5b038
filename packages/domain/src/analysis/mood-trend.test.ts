import { describe, expect, it } from 'vitest';
import { addDays } from '../local-date';
import { calculateMoodTrend } from './mood-trend';

const calculateForScores = (scores) =>
  calculateMoodTrend(scores.map((score, index) => ({ date: addDays('2026-01-01', index), score })));

describe('calculateMoodTrend', () => {
  it('averages the trailing windows between the first and last logged days', () => {
    expect(calculateForScores([null, 1, 3, null, 3, 3, null, 5, 5, null]).points).toEqual([
      { date: '2026-01-08', meanScore: 3 },
      { date: '2026-01-09', meanScore: 3.8 },
    ]);
  });

  it('has no mean for a window with fewer than three scores', () => {
    const trend = calculateForScores([2, 2, 2, null, null, null, null, null, 4, 4, 4]);

    expect(trend.points.map(({ meanScore }) => meanScore)).toEqual([2, null, null, null, 4]);
  });

  it.each([
    [119, 7],
    [120, 28],
  ])('smooths %i days over %i days', (dayCount, expectedWindowDayCount) => {
    expect(calculateForScores(Array(dayCount).fill(3)).windowDayCount).toBe(expectedWindowDayCount);
  });

  it.each([[[]], [[null, null]], [[3, 3, 3, 3, 3, 3, 3]]])('returns null for %j', (scores) => {
    expect(calculateForScores(scores)).toBeNull();
  });
});
