import { describe, expect, it } from 'vitest';

import { resolveHealthTimeZone } from './health-time-zone';

const STORED_RANGE = { start: '2026-01-01', end: '2027-01-06' };
const PREVIOUS = { offsetMinutes: -540, startDate: '2026-12-20' };

describe('resolveHealthTimeZone', () => {
  it.each([
    ['the first sync', null, 480, STORED_RANGE, null],
    ['a sync without stored days', PREVIOUS, -540, null, null],
    ['an unchanged offset', PREVIOUS, -540, STORED_RANGE, '2026-12-20'],
    ['a changed offset', PREVIOUS, 480, STORED_RANGE, '2027-01-06'],
    [
      'a restored older backup',
      PREVIOUS,
      -540,
      { ...STORED_RANGE, end: '2026-12-10' },
      '2026-12-10',
    ],
  ])('returns the startDate for %s', (_title, previous, offsetMinutes, storedRange, startDate) => {
    expect(resolveHealthTimeZone(previous, offsetMinutes, storedRange)).toEqual({
      offsetMinutes,
      startDate,
    });
  });
});
