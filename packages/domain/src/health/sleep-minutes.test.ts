import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { calculateSleepMinutesByDate, type SleepSample } from './sleep-minutes';

/** `start` and `end` are local times in 2027, as `MM-DDTHH:MM`. */
function buildSample(start: string, end: string, stage: SleepSample['stage'] = 'asleep') {
  return { stage, start: Date.parse(`2027-${start}`), end: Date.parse(`2027-${end}`) };
}

describe('calculateSleepMinutesByDate', () => {
  afterEach(() => vi.unstubAllEnvs());

  it.each([
    {
      title: 'attributes a night to the day of waking',
      samples: [buildSample('01-05T23:00', '01-06T07:00')],
      expected: { '2027-01-06': 480 },
    },
    {
      title: 'attributes a stage that ends before midnight to the day of waking',
      samples: [
        buildSample('01-05T22:00', '01-05T23:30'),
        buildSample('01-05T23:30', '01-06T06:00'),
      ],
      expected: { '2027-01-06': 480 },
    },
    {
      title: 'attributes both parts of an interrupted night to the day of waking',
      samples: [
        buildSample('01-05T21:00', '01-05T23:00'),
        buildSample('01-06T02:00', '01-06T07:00'),
      ],
      expected: { '2027-01-06': 420 },
    },
    {
      title: 'attributes daytime sleep that ends in the evening to the same day',
      samples: [
        buildSample('01-06T12:00', '01-06T18:00'),
        buildSample('01-06T18:10', '01-06T19:10'),
      ],
      expected: { '2027-01-06': 420 },
    },
    {
      title: 'adds an afternoon nap to the preceding night',
      samples: [
        buildSample('01-06T00:00', '01-06T06:00'),
        buildSample('01-06T14:00', '01-06T14:30'),
      ],
      expected: { '2027-01-06': 390 },
    },
    {
      title: 'counts overlapping samples once',
      samples: [
        buildSample('01-06T01:00', '01-06T07:00'),
        buildSample('01-05T23:00', '01-06T06:00'),
        buildSample('01-06T02:00', '01-06T03:00'),
      ],
      expected: { '2027-01-06': 480 },
    },
    {
      title: 'excludes time awake',
      samples: [
        buildSample('01-05T23:00', '01-06T03:00'),
        buildSample('01-06T03:00', '01-06T03:20', 'awake'),
        buildSample('01-06T03:20', '01-06T07:00'),
      ],
      expected: { '2027-01-06': 460 },
    },
    {
      title: 'omits a night that has only time in bed',
      samples: [buildSample('01-05T23:00', '01-06T07:00', 'inBed')],
      expected: {},
    },
    {
      title: 'omits a sample of zero duration',
      samples: [buildSample('01-06T07:00', '01-06T07:00')],
      expected: {},
    },
    {
      title: 'separates consecutive nights',
      samples: [
        buildSample('01-05T23:00', '01-06T07:00'),
        buildSample('01-06T23:00', '01-07T05:00'),
      ],
      expected: { '2027-01-06': 480, '2027-01-07': 360 },
    },
  ])('$title', ({ samples, expected }) => {
    expect(Object.fromEntries(calculateSleepMinutesByDate(samples))).toEqual(expected);
  });

  it.each([
    ['Pacific/Kiritimati', '01-05', '01-06', 480],
    ['Pacific/Pago_Pago', '01-05', '01-06', 480],
    ['Asia/Kathmandu', '01-05', '01-06', 480],
    ['America/Santiago', '09-04', '09-05', 420],
    ['Australia/Lord_Howe', '04-03', '04-04', 510],
  ])('measures elapsed time in %s from %s to %s', (timeZone, evening, morning, expected) => {
    vi.stubEnv('TZ', timeZone);
    const samples = [buildSample(`${evening}T23:00`, `${morning}T07:00`)];

    expect([...calculateSleepMinutesByDate(samples)]).toEqual([[`2027-${morning}`, expected]]);
  });

  it('totals the distinct minutes that any sample covers', () => {
    const intervalArbitrary = fc.record({ offset: fc.nat(4000), length: fc.nat(500) });

    fc.assert(
      fc.property(fc.array(intervalArbitrary), (intervals) => {
        const coveredMinutes = intervals.flatMap(({ offset, length }) =>
          Array.from({ length }, (_, index) => offset + index),
        );
        const samples = intervals.map(({ offset, length }) => ({
          stage: 'asleep' as const,
          start: offset * 60_000,
          end: (offset + length) * 60_000,
        }));

        const dailyMinutes = [...calculateSleepMinutesByDate(samples).values()];

        expect(dailyMinutes.reduce((a, b) => a + b, 0)).toBe(new Set(coveredMinutes).size);
      }),
      { seed: 1 },
    );
  });
});
