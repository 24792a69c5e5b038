import type { LocalDate } from '../local-date';

export const CHALLENGE_KEYS = [
  'mood_streak',
  'journal_days',
  'all_habits',
  'mood_total',
  'sleep_days',
] as const;
export type ChallengeKey = (typeof CHALLENGE_KEYS)[number];

export const CHALLENGE_STATES = ['idle', 'active', 'completed', 'abandoned'] as const;

export interface Challenge {
  key: ChallengeKey;
  startedOn: LocalDate | null;
  targetDays: number;
  /** Stored when the challenge ends. While it is active, progress is derived from the records. */
  progress: number;
  state: (typeof CHALLENGE_STATES)[number];
}

const TARGET_DAYS_BY_KEY: Record<ChallengeKey, number> = {
  mood_streak: 7,
  journal_days: 5,
  all_habits: 3,
  mood_total: 14,
  sleep_days: 5,
};

/** Returns all five challenges in display order. A challenge is stored only once it is started. */
export function mergeWithIdleChallenges(storedChallenges: Challenge[]): Challenge[] {
  return CHALLENGE_KEYS.map(
    (key) =>
      storedChallenges.find((challenge) => challenge.key === key) ?? createIdleChallenge(key),
  );
}

/** Returns a new attempt, which counts `today` and later days. */
export function startChallenge(key: ChallengeKey, today: LocalDate): Challenge {
  return { ...createIdleChallenge(key), startedOn: today, state: 'active' };
}

export function abandonChallenge(challenge: Challenge): Challenge {
  return { ...challenge, state: 'abandoned' };
}

function createIdleChallenge(key: ChallengeKey): Challenge {
  return { key, startedOn: null, targetDays: TARGET_DAYS_BY_KEY[key], progress: 0, state: 'idle' };
}
