import { describe, expect, it } from 'vitest';
import { addDays } from '../local-date';
import { calculateMoodTrend } from './mood-trend';

const calculateForScores = (scores) =>
  calculateMoodTrend(scores.map((score, index) => ({ date: addDays('2026-01-01', index), score })));

describe('calculateMoodTrend', () => {
  it('runs from the first full window to the last logged day', () => {
    const trend = calculateForScores([null, 1, 3, null, 3, 3, null, 5, ...Array(7).fill(4), null]);

    expect(trend).toMatchObject({
      first: { date: '2026-01-08', meanScore: 3 },
      last: { date: '2026-01-15', meanScore: 4 },
    });
  });

  it('has no mean for a window with fewer than three scores', () => {
    const trend = calculateForScores([2, 2, 2, 2, ...Array(6).fill(null), 4, 4, 4, 5]);

    expect(trend.points.map(({ meanScore }) => meanScore)).toEqual([
      2,
      2,
      ...Array(4).fill(null),
      4,
      4.25,
    ]);
  });

  it.each([
    [119, 7],
    [120, 28],
  ])('smooths %i days over %i days', (dayCount, expectedWindowDayCount) => {
    expect(calculateForScores(Array(dayCount).fill(3)).windowDayCount).toBe(expectedWindowDayCount);
  });

  it.each([[[]], [[null, null]], [Array(13).fill(3)]])('returns null for %j', (scores) => {
    expect(calculateForScores(scores)).toBeNull();
  });
});
