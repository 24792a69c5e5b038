import { describe, expect, it } from 'vitest';
import {
  buildHabit,
  buildHabitLog,
  buildMoodEntries,
  buildMoodEntry,
  buildMoodTag,
  buildUserData,
} from '../../testing';
import { buildMonthlyReport, getReportInputRange } from './monthly-report';

const TODAY = '2027-01-06';
const MONDAY = 1;

function buildReport(records) {
  return buildMonthlyReport(buildUserData(records), TODAY);
}

describe('buildMonthlyReport', () => {
  it.each([
    ['2027-01-01', { start: '2026-12-01', end: '2026-12-31' }],
    ['2028-03-31', { start: '2028-02-01', end: '2028-02-29' }],
  ])('covers the calendar month before %s', (today, expectedMonth) => {
    expect(buildMonthlyReport(buildUserData(), today).month).toEqual(expectedMonth);
  });

  it('counts the scores of that month only', () => {
    const moodEntries = [
      ...buildMoodEntries('2026-11-30', [1, 4]),
      ...buildMoodEntries('2026-12-31', [4, 5]),
    ];

    const { scoreCounts } = buildReport({ moodEntries });

    expect(scoreCounts.map(({ dayCount }) => dayCount)).toEqual([0, 0, 0, 2, 0]);
  });

  it('calculates the change in mood from the unrounded means', () => {
    const moodEntries = [
      ...buildMoodEntries('2026-11-01', [2, 3, 3]),
      ...buildMoodEntries('2026-12-01', [3, 3, 4]),
    ];

    expect(buildReport({ moodEntries }).averages).toEqual([
      { metric: 'mood', mean: 3.3, previousMean: 2.7, change: 0.7 },
    ]);
  });

  it('has no change in mood if the month before is empty', () => {
    const moodEntries = buildMoodEntries('2026-12-01', [4]);

    expect(buildReport({ moodEntries }).averages).toEqual([
      { metric: 'mood', mean: 4, previousMean: null, change: null },
    ]);
  });

  it('averages only the known health values', () => {
    const healthDays = [
      { date: '2026-11-01', steps: null, sleepMinutes: 450, syncedAt: 0 },
      { date: '2026-12-01', steps: null, sleepMinutes: 420, syncedAt: 0 },
      { date: '2026-12-02', steps: null, sleepMinutes: null, syncedAt: 0 },
    ];

    expect(buildReport({ healthDays }).averages).toEqual([
      { metric: 'sleep', mean: 7, previousMean: 7.5, change: -0.5 },
    ]);
  });

  it('calculates a habit rate over the scheduled days', () => {
    const habits = [buildHabit({ weekdays: [MONDAY], startDate: '2026-12-01' })];
    const habitLogs = ['2026-12-07', '2026-12-08'].map((date) => buildHabitLog({ date }));

    expect(buildReport({ habits, habitLogs }).habitRates).toMatchObject([
      { rate: { doneDayCount: 1, scheduledDayCount: 4 }, previousRate: null },
    ]);
  });

  it('omits a habit that started after the month', () => {
    expect(buildReport({ habits: [buildHabit({ startDate: '2027-01-01' })] }).habitRates).toEqual(
      [],
    );
  });

  it('lists the used tags, most used first', () => {
    const moodEntries = [
      buildMoodEntry({ date: '2026-12-01', tags: ['calm', 'garden'] }),
      buildMoodEntry({ date: '2026-12-02', tags: ['garden'] }),
    ];

    expect(buildReport({ moodEntries, moodTags: [buildMoodTag()] }).topTags).toMatchObject([
      { tag: { key: 'garden' }, dayCount: 2 },
      { tag: { key: 'calm' }, dayCount: 1 },
    ]);
  });

  it.each([
    ['first', '2026-12-01', '2026-12-07', 1],
    ['weekly', '2026-11-30', '2026-12-06', 1],
    ['weekly', '2026-12-28', '2027-01-03', 1],
    ['weekly', '2026-11-23', '2026-11-29', 0],
    ['first', '2027-01-01', '2027-01-07', 0],
    ['coaching', '2026-12-01', '2026-12-07', 0],
  ])('lists a %s insight from %s to %s %i times', (kind, periodStart, periodEnd, expectedCount) => {
    expect(buildReport({ insights: [{ kind, periodStart, periodEnd }] }).insights).toHaveLength(
      expectedCount,
    );
  });
});

describe('getReportInputRange', () => {
  it('spans the last two complete months', () => {
    expect(getReportInputRange(TODAY)).toEqual({ start: '2026-11-01', end: '2026-12-31' });
  });
});
