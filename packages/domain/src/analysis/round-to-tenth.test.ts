import { describe, expect, it } from 'vitest';
import { roundToTenth } from './round-to-tenth';

describe('roundToTenth', () => {
  it.each([
    [0.25, 0.3],
    [-0.25, -0.3],
    [0.249, 0.2],
    [3.35 - 3.2, 0.2],
    [3.2 - 3.35, -0.2],
  ])('rounds %d to %d', (value, expected) => {
    expect(roundToTenth(value)).toBe(expected);
  });

  it('returns positive zero for a small negative value', () => {
    expect(roundToTenth(-0.04)).toBe(0);
  });
});
