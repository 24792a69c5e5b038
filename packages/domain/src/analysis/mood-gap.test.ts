import { describe, expect, it } from 'vitest';
import { compareScores } from './mood-gap';

describe('compareScores', () => {
  it.each([
    [[5, 5, 4, 4], [2, 2, 2, 3, 3], 2.1],
    [[5, 5, 4, 4], [2, 2, 3], 2.2],
    [[2, 2, 2, 3], [5, 5, 4, 4], -2.3],
    // Rounding the means first would give 3.7 - 3.3 = 0.4.
    [[4, 4, 3], [4, 3, 3], 0.3],
  ])('gives %j against %j a gap of %d', (withScores, withoutScores, expectedGap) => {
    expect(compareScores(withScores, withoutScores).moodGap).toBe(expectedGap);
  });

  it.each([
    { withScores: [5, 5], withoutScores: [1, 1, 1] },
    { withScores: [5, 5, 5], withoutScores: [1, 1] },
  ])('returns null for $withScores against $withoutScores', ({ withScores, withoutScores }) => {
    expect(compareScores(withScores, withoutScores)).toBeNull();
  });
});
