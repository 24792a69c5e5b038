import { describe, expect, it } from 'vitest';
import { abandonChallenge, mergeWithIdleChallenges, startChallenge } from './challenge';

describe('mergeWithIdleChallenges', () => {
  it('returns five idle challenges if none is stored', () => {
    expect(mergeWithIdleChallenges([])).toMatchObject([
      { key: 'mood_streak', targetDays: 7, state: 'idle' },
      { key: 'journal_days', targetDays: 5, state: 'idle' },
      { key: 'all_habits', targetDays: 3, state: 'idle' },
      { key: 'mood_total', targetDays: 14, state: 'idle' },
      { key: 'sleep_days', targetDays: 5, state: 'idle' },
    ]);
  });

  it('returns a stored challenge at its fixed index', () => {
    const challenges = mergeWithIdleChallenges([startChallenge('all_habits', '2027-01-06')]);

    expect(challenges.map(({ state }) => state)).toEqual([
      'idle',
      'idle',
      'active',
      'idle',
      'idle',
    ]);
  });
});

describe('startChallenge', () => {
  it('starts today with no progress', () => {
    expect(startChallenge('journal_days', '2027-01-06')).toEqual({
      key: 'journal_days',
      startedOn: '2027-01-06',
      targetDays: 5,
      progress: 0,
      state: 'active',
    });
  });
});

describe('abandonChallenge', () => {
  it('keeps the progress reached', () => {
    const challenge = { ...startChallenge('journal_days', '2027-01-06'), progress: 2 };

    expect(abandonChallenge(challenge)).toMatchObject({ state: 'abandoned', progress: 2 });
  });
});
