import { describe, expect, it } from 'vitest';

import { getRecentHealthRange, planHealthSync } from './health-sync-plan';

describe('getRecentHealthRange', () => {
  it('returns the 30 days that end on today', () => {
    expect(getRecentHealthRange('2027-01-30')).toEqual({ start: '2027-01-01', end: '2027-01-30' });
  });
});

describe('planHealthSync', () => {
  const recentRange = { start: '2027-01-01', end: '2027-01-30' };

  it('returns no range without stored days and moods', () => {
    expect(planHealthSync(recentRange, null, null)).toEqual({
      catchUpRanges: [],
      backfillRanges: [],
    });
  });

  it.each([
    ['2027-02-15', []],
    ['2027-01-01', []],
    ['2026-12-31', [{ start: '2026-12-31', end: '2026-12-31' }]],
    [
      '2025-07-01',
      [
        { start: '2025-07-01', end: '2026-06-30' },
        { start: '2026-07-01', end: '2026-12-31' },
      ],
    ],
  ])('catches up from a latest stored date of %s, oldest first', (end, expected) => {
    const plan = planHealthSync(recentRange, { start: '2025-01-01', end }, null);

    expect(plan.catchUpRanges).toEqual(expected);
  });

  it.each([
    ['2027-01-20', []],
    ['2027-01-01', []],
    [
      '2025-07-01',
      [
        { start: '2026-07-01', end: '2026-12-31' },
        { start: '2025-07-01', end: '2026-06-30' },
      ],
    ],
  ])('backfills to an earliest mood date of %s, newest first', (earliestMoodDate, expected) => {
    expect(planHealthSync(recentRange, null, earliestMoodDate).backfillRanges).toEqual(expected);
  });

  it.each([
    ['2026-10-01', '2026-09-30'],
    ['2027-01-15', '2026-12-31'],
  ])('with an earliest stored date of %s, ends the backfill on %s', (start, expectedEnd) => {
    const plan = planHealthSync(recentRange, { start, end: '2027-01-30' }, '2026-06-01');

    expect(plan.backfillRanges).toEqual([{ start: '2026-06-01', end: expectedEnd }]);
  });
});
