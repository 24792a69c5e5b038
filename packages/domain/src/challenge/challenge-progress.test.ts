import { describe, expect, it } from 'vitest';
import { createLocalDate, listDates } from '../local-date';
import { startChallenge } from './challenge';
import {
  applyChallengeProgress,
  getRecentChallengeRange,
  isCompletionPossible,
} from './challenge-progress';

const toDate = (day: number) => createLocalDate(2027, 1, day);

describe('the mood streak challenge', () => {
  it.each([
    ['no check-in', [], 2, 0, 'active'],
    ['a check-in on the start day', [2], 2, 1, 'active'],
    ['a check-in before the start day', [1, 2], 2, 1, 'active'],
    ['a check-in dated after today', [2, 3], 2, 1, 'active'],
    ['today still unlogged', [2, 3, 4], 5, 3, 'active'],
    ['yesterday missed', [2, 3, 4], 6, 0, 'active'],
    ['today logged after a missed day', [2, 3, 4, 6], 6, 1, 'active'],
    ['the missed day filled in', [2, 3, 4, 6, 5], 6, 5, 'active'],
    ['six consecutive days', [2, 3, 4, 5, 6, 7], 8, 6, 'active'],
    ['seven days with a gap', [2, 3, 4, 5, 6, 7, 9], 9, 1, 'active'],
    ['seven consecutive days', [2, 3, 4, 5, 6, 7, 8], 8, 7, 'completed'],
    ['eight consecutive days', [2, 3, 4, 5, 6, 7, 8, 9], 9, 7, 'completed'],
    ['a missed day after the seventh', [2, 3, 4, 5, 6, 7, 8], 20, 7, 'completed'],
    ['a start day after today', [1], 1, 0, 'active'],
  ])('derives the progress with %s', (_title, days, today, progress, state) => {
    const challenge = startChallenge('mood_streak', '2027-01-02');

    const result = applyChallengeProgress(challenge, days.map(toDate), toDate(today));

    expect(result).toMatchObject({ progress, state });
  });
});

describe('a cumulative challenge', () => {
  it.each([
    ['journal_days', 4, 4, 'active'],
    ['journal_days', 5, 5, 'completed'],
    ['journal_days', 6, 5, 'completed'],
    ['all_habits', 2, 2, 'active'],
    ['all_habits', 3, 3, 'completed'],
    ['mood_total', 13, 13, 'active'],
    ['mood_total', 14, 14, 'completed'],
    ['sleep_days', 4, 4, 'active'],
    ['sleep_days', 5, 5, 'completed'],
  ] as const)('%s with %i days has progress %i, state %s', (key, dayCount, progress, state) => {
    const dates = listDates({ start: '2027-01-01', end: toDate(dayCount) });

    const result = applyChallengeProgress(startChallenge(key, '2027-01-01'), dates, '2027-01-31');

    expect(result).toMatchObject({ progress, state });
  });

  it('counts nonconsecutive days from the start day to today', () => {
    const challenge = startChallenge('mood_total', '2027-01-02');

    const result = applyChallengeProgress(challenge, [1, 2, 5, 9, 10].map(toDate), '2027-01-09');

    expect(result.progress).toBe(3);
  });
});

describe('a challenge that is not active', () => {
  it.each([
    ['completed', 5],
    ['abandoned', 1],
    ['idle', 0],
  ] as const)('stays %s at progress %i', (state, progress) => {
    const challenge = { ...startChallenge('journal_days', '2027-01-02'), state, progress };

    const result = applyChallengeProgress(challenge, [2, 3].map(toDate), '2027-01-09');

    expect(result).toMatchObject({ state, progress });
  });
});

describe('getRecentChallengeRange', () => {
  it.each([
    ['mood_total', '2027-01-13'],
    ['mood_streak', '2027-01-07'],
  ])('starts the range of %s on %s', (key, start) => {
    const range = getRecentChallengeRange(startChallenge(key, toDate(1)), toDate(20));

    expect(range).toEqual({ start, end: '2027-01-20' });
  });
});

describe('isCompletionPossible', () => {
  it.each([
    ['mood_total', [], false],
    ['mood_total', [13], true],
    ['mood_streak', [8, 9, 10, 11, 12, 13, 15], false],
    ['mood_streak', [7, 8, 9, 10, 11, 12, 13], true],
  ])('for %s with the recent days %j is %s', (key, days, expected) => {
    const challenge = startChallenge(key, toDate(1));

    expect(isCompletionPossible(challenge, days.map(toDate), toDate(20))).toBe(expected);
  });
});
