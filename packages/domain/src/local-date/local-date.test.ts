import { afterEach, describe, expect, it, vi } from 'vitest';
import {
  addDays,
  countDaysBetween,
  getWeekday,
  isLocalDate,
  toLocalDate,
  toLocalInstant,
} from './local-date';

const TIME_ZONES = [
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
];

afterEach(() => {
  vi.unstubAllEnvs();
});

describe('toLocalDate', () => {
  it.each([
    ['Pacific/Kiritimati', '2026-12-31T09:59:59Z', '2026-12-31'],
    ['Pacific/Kiritimati', '2026-12-31T10:00:00Z', '2027-01-01'],
    ['Pacific/Pago_Pago', '2026-12-31T10:00:00Z', '2026-12-30'],
    ['Asia/Kathmandu', '2028-02-28T18:14:59Z', '2028-02-28'],
    ['Asia/Kathmandu', '2028-02-28T18:15:00Z', '2028-02-29'],
    ['America/Santiago', '2026-09-06T03:59:59Z', '2026-09-05'],
    ['America/Santiago', '2026-09-06T04:00:00Z', '2026-09-06'],
    ['America/Santiago', '2026-04-05T03:30:00Z', '2026-04-04'],
    ['Australia/Lord_Howe', '2026-10-04T12:59:59Z', '2026-10-04'],
    ['Australia/Lord_Howe', '2026-10-04T13:00:00Z', '2026-10-05'],
  ])('in %s maps %s to %s', (timeZone, instant, expectedDate) => {
    vi.stubEnv('TZ', timeZone);

    expect(toLocalDate(new Date(instant))).toBe(expectedDate);
  });
});

describe('toLocalInstant', () => {
  it('stays on the date when daylight saving skips midnight', () => {
    vi.stubEnv('TZ', 'America/Santiago');

    expect(toLocalInstant('2026-09-06').toISOString()).toBe('2026-09-06T04:00:00.000Z');
  });
});

describe.each(TIME_ZONES)('date arithmetic in %s', (timeZone) => {
  it.each([
    ['2028-02-28', '2028-02-29'],
    ['2027-02-28', '2027-03-01'],
    ['2026-12-31', '2027-01-01'],
    ['2026-09-05', '2026-09-06'],
    ['2026-04-04', '2026-04-05'],
  ])('follows %s with %s', (date, expectedDate) => {
    vi.stubEnv('TZ', timeZone);

    expect(addDays(date, 1)).toBe(expectedDate);
  });

  it('counts whole days across a daylight saving change', () => {
    vi.stubEnv('TZ', timeZone);

    expect(countDaysBetween('2026-09-01', '2026-11-01')).toBe(61);
  });

  it('numbers Sunday as 0', () => {
    vi.stubEnv('TZ', timeZone);

    expect(getWeekday('2027-01-03')).toBe(0);
  });
});

describe('isLocalDate', () => {
  it.each(['2027-01-06', '2028-02-29', '2027-12-31'])('accepts %s', (text) => {
    expect(isLocalDate(text)).toBe(true);
  });

  it.each([
    '2027-02-29',
    '2027-04-31',
    '2027-13-01',
    '2027-1-6',
    '0027-01-06',
    '2027-01-06T00:00',
    '',
  ])('rejects "%s"', (text) => {
    expect(isLocalDate(text)).toBe(false);
  });
});
