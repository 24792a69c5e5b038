import { describe, expect, it } from 'vitest';
import { countDriftParameters, findDriftWindows, removeDrift } from './drift-removal';

describe('removeDrift', () => {
  it('subtracts the mean of the 14 days on either side', () => {
    expect(removeDrift([1, 3, 5], findDriftWindows([0, 14, 15]))).toEqual([-1, 0, 1]);
  });

  it('maps an unknown value to 0 without counting it in the mean', () => {
    expect(removeDrift([1, null, 0], findDriftWindows([0, 1, 2]))).toEqual([0.5, 0, -0.5]);
  });
});

describe('countDriftParameters', () => {
  it('counts one parameter for each isolated cluster of days', () => {
    expect(countDriftParameters(findDriftWindows([0, 1, 2, 3, 50, 51, 100]))).toBe(3);
  });
});
