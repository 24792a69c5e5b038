import { describe, expect, it } from 'vitest';

import { buildHealthDays, getChangedHealthDays, getHealthSampleRange } from './build-health-days';

const RANGE = { start: '2027-01-05', end: '2027-01-07' };

describe('getHealthSampleRange', () => {
  it('extends the range by one day on each side', () => {
    expect(getHealthSampleRange(RANGE)).toEqual({ start: '2027-01-04', end: '2027-01-08' });
  });
});

describe('buildHealthDays', () => {
  it('sets a missing measurement to null', () => {
    const stepTotals = [{ date: '2027-01-07', steps: 9000 }];
    const sleepSamples = [
      {
        stage: 'asleep' as const,
        start: Date.parse('2027-01-04T23:00'),
        end: Date.parse('2027-01-05T06:00'),
      },
    ];

    expect(buildHealthDays({ stepTotals, sleepSamples }, RANGE, 1)).toEqual([
      { date: '2027-01-05', steps: null, sleepMinutes: 420, syncedAt: 1 },
      { date: '2027-01-07', steps: 9000, sleepMinutes: null, syncedAt: 1 },
    ]);
  });

  it('rounds a fractional step total', () => {
    const stepTotals = [{ date: '2027-01-06', steps: 7999.6 }];

    expect(buildHealthDays({ stepTotals, sleepSamples: [] }, RANGE, 1)[0]?.steps).toBe(8000);
  });

  it('omits a day outside the range', () => {
    const stepTotals = [{ date: '2027-01-04', steps: 9000 }];

    expect(buildHealthDays({ stepTotals, sleepSamples: [] }, RANGE, 1)).toEqual([]);
  });
});

describe('getChangedHealthDays', () => {
  const storedDay = { date: '2027-01-06', steps: 4000, sleepMinutes: 420, syncedAt: 1 };

  it.each([
    ['a day that is not stored', { date: '2027-01-07' }],
    ['a day whose steps changed', { steps: 0 }],
    ['a day whose sleep changed', { sleepMinutes: 450 }],
  ])('returns %s', (_title, changes) => {
    const readDay = { ...storedDay, syncedAt: 2, ...changes };

    expect(getChangedHealthDays([storedDay], [readDay])).toEqual([readDay]);
  });

  it('omits a day whose measurements are unchanged', () => {
    expect(getChangedHealthDays([storedDay], [{ ...storedDay, syncedAt: 2 }])).toEqual([]);
  });

  it('keeps a stored measurement that now reads as null', () => {
    const readDay = { date: '2027-01-06', steps: 5000, sleepMinutes: null, syncedAt: 2 };

    expect(getChangedHealthDays([storedDay], [readDay])).toEqual([
      { date: '2027-01-06', steps: 5000, sleepMinutes: 420, syncedAt: 2 },
    ]);
  });
});
