import { describe, expect, it } from 'vitest';
import {
  buildUserData,
  buildHabit,
  buildHabitLogs,
  buildMoodEntries,
  buildMoodEntry,
} from '../../testing';
import { buildYearInReview } from './year-in-review';

const buildReview = (overrides, year = 2026) => buildYearInReview(buildUserData(overrides), year);
const buildWeek = (startDate, score) => buildMoodEntries(startDate, Array(7).fill(score));

describe('buildYearInReview', () => {
  it('returns null for a year without a logged day', () => {
    expect(buildReview({ moodEntries: buildWeek('2025-12-25', 3) })).toBeNull();
  });

  it('averages only the days of the year', () => {
    const review = buildReview({ moodEntries: buildMoodEntries('2025-12-31', [1, 4, null, 5]) });

    expect(review.summary).toEqual({ dayCount: 2, meanScore: 4.5 });
  });

  it.each([
    [2026, [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31]],
    [2028, [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31]],
  ])('has a cell for each date that exists in %i', (year, expectedCounts) => {
    const review = buildReview({ moodEntries: buildWeek(`${year}-01-01`, 3) }, year);

    expect(review.months.map(({ cells }) => cells.length)).toEqual(expectedCounts);
  });

  it('averages each month', () => {
    const review = buildReview({ moodEntries: buildMoodEntries('2026-01-30', [2, 3, 5]) });

    expect(review.months.slice(0, 3).map(({ summary }) => summary)).toEqual([
      { dayCount: 2, meanScore: 2.5 },
      { dayCount: 1, meanScore: 5 },
      null,
    ]);
  });

  it('selects the best month among those with seven logged days', () => {
    const moodEntries = [
      ...buildWeek('2026-01-01', 3),
      ...buildWeek('2026-02-01', 4),
      ...buildWeek('2026-03-01', 5).slice(1),
    ];

    expect(buildReview({ moodEntries }).bestMonth).toEqual({
      startDate: '2026-02-01',
      dayCount: 7,
      meanScore: 4,
    });
  });

  it('lists the used tags, most used first', () => {
    const moodEntries = [
      buildMoodEntry({ date: '2026-01-01', tags: ['calm', 'work'] }),
      buildMoodEntry({ date: '2026-01-02', tags: ['work'] }),
    ];

    expect(buildReview({ moodEntries }).topTags).toMatchObject([
      { tag: { key: 'work' }, dayCount: 2 },
      { tag: { key: 'calm' }, dayCount: 1 },
    ]);
  });
});

describe('growth', () => {
  it('compares the first quarter with the fourth in a full year', () => {
    const moodEntries = [
      ...buildWeek('2026-03-25', 2),
      ...buildWeek('2026-04-01', 5),
      ...buildWeek('2026-10-01', 4),
    ];

    expect(buildReview({ moodEntries }).growth).toEqual({
      first: { quarter: 1, dayCount: 7, meanScore: 2 },
      last: { quarter: 4, dayCount: 7, meanScore: 4 },
      moodChange: 2,
    });
  });

  it('skips quarters with fewer than seven logged days', () => {
    const moodEntries = [
      ...buildWeek('2026-01-01', 1).slice(1),
      ...buildWeek('2026-04-01', 4),
      ...buildWeek('2026-07-01', 3),
    ];

    expect(buildReview({ moodEntries }).growth).toMatchObject({
      first: { quarter: 2 },
      last: { quarter: 3 },
      moodChange: -1,
    });
  });

  it('is null with one qualifying quarter', () => {
    expect(buildReview({ moodEntries: buildWeek('2026-01-01', 3) }).growth).toBeNull();
  });
});

describe('topHabit', () => {
  const moodEntries = buildMoodEntries('2026-03-02', [5, 5, 4, 3, 2, 1, 1]);
  const habits = ['read', 'run', 'news'].map((id) => buildHabit({ id }));

  it('is the habit with the largest positive gap', () => {
    const habitLogs = [
      ...buildHabitLogs('read', '2026-03-02', [1, 1, 0, 0, 0, 1, 0]),
      ...buildHabitLogs('run', '2026-03-02', [1, 1, 0, 1, 0, 0, 0]),
      ...buildHabitLogs('news', '2026-03-02', [0, 0, 0, 0, 1, 1, 1]),
    ];

    expect(buildReview({ moodEntries, habits, habitLogs }).topHabit).toMatchObject({
      factorId: 'habit:run',
      primaryPattern: { moodGap: 2.3, evidenceLevel: 'early' },
    });
  });

  it('is null if every gap is negative', () => {
    const habitLogs = buildHabitLogs('news', '2026-03-02', [0, 0, 0, 0, 1, 1, 1]);

    expect(buildReview({ moodEntries, habits, habitLogs }).topHabit).toBeNull();
  });
});

describe('streaks', () => {
  it('counts the longest run of check-ins', () => {
    const moodEntries = buildMoodEntries('2026-01-27', [3, 3, null, 3, 3, 3, null, 3]);

    expect(buildReview({ moodEntries }).longestCheckInStreak).toBe(3);
  });

  it('excludes the previous year from a habit streak', () => {
    const review = buildReview({
      moodEntries: buildWeek('2026-01-01', 3),
      habits: [buildHabit({ id: 'read' }), buildHabit({ id: 'run', startDate: '2025-12-01' })],
      habitLogs: [
        ...buildHabitLogs('read', '2026-05-01', [1]),
        ...buildHabitLogs('run', '2025-12-29', [1, 1, 1, 1, 1]),
      ],
    });

    expect(review.longestHabitStreak).toMatchObject({ habit: { id: 'run' }, dayCount: 2 });
  });

  it('has no habit streak if the only habit starts after the year', () => {
    const review = buildReview({
      moodEntries: buildWeek('2026-01-01', 3),
      habits: [buildHabit({ startDate: '2027-01-05' })],
    });

    expect(review.longestHabitStreak).toBeNull();
  });
});
