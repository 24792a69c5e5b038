import { describe, expect, it } from 'vitest';
import { getMonthRange, getTrailingRange, getWeekRange, listDates } from './date-range';

describe('listDates', () => {
  it('includes both bounds', () => {
    expect(listDates({ start: '2028-02-28', end: '2028-03-01' })).toEqual([
      '2028-02-28',
      '2028-02-29',
      '2028-03-01',
    ]);
  });

  it('is empty if end precedes start', () => {
    expect(listDates({ start: '2027-01-06', end: '2027-01-01' })).toEqual([]);
  });
});

describe('getTrailingRange', () => {
  it('counts the end date as one of the days', () => {
    expect(getTrailingRange('2027-01-06', 7)).toEqual({ start: '2026-12-31', end: '2027-01-06' });
  });
});

describe('getWeekRange', () => {
  it.each(['2027-01-04', '2027-01-10'])('spans Monday to Sunday around %s', (date) => {
    expect(getWeekRange(date)).toEqual({ start: '2027-01-04', end: '2027-01-10' });
  });
});

describe('getMonthRange', () => {
  it.each([
    ['2027-01-31', '2026-12-01', '2026-12-31'],
    ['2028-03-31', '2028-02-01', '2028-02-29'],
  ])('finds the month before %s', (date, start, end) => {
    expect(getMonthRange(date, -1)).toEqual({ start, end });
  });
});
