import { describe, expect, it } from 'vitest';

import { getRecentHealthRange, planHealthBackfill, planHealthCatchUp } from './health-sync-plan';

describe('getRecentHealthRange', () => {
  it('returns the 30 days that end on today', () => {
    expect(getRecentHealthRange('2027-01-30')).toEqual({ start: '2027-01-01', end: '2027-01-30' });
  });
});

describe('planHealthCatchUp', () => {
  it.each(['2027-01-01', '2027-01-30', '2027-02-15'])(
    'returns no range for a latest stored date of %s',
    (latestStoredDate) => {
      expect(planHealthCatchUp(latestStoredDate, '2027-01-30')).toEqual([]);
    },
  );

  it('includes the latest stored date', () => {
    expect(planHealthCatchUp('2026-12-31', '2027-01-30')).toEqual([
      { start: '2026-12-31', end: '2026-12-31' },
    ]);
  });

  it('splits a gap of more than 365 days, oldest first', () => {
    expect(planHealthCatchUp('2025-07-01', '2027-01-30')).toEqual([
      { start: '2025-07-01', end: '2026-06-30' },
      { start: '2026-07-01', end: '2026-12-31' },
    ]);
  });
});

describe('planHealthBackfill', () => {
  it.each(['2027-01-01', '2027-01-20'])(
    'returns no range for an earliest mood date of %s',
    (earliestMoodDate) => {
      expect(planHealthBackfill(earliestMoodDate, '2027-01-01')).toEqual([]);
    },
  );

  it('covers every day back to the earliest mood, newest first', () => {
    expect(planHealthBackfill('2025-07-01', '2027-01-01')).toEqual([
      { start: '2026-07-01', end: '2026-12-31' },
      { start: '2025-07-01', end: '2026-06-30' },
    ]);
  });
});
