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
