import type { LocalDate } from '../local-date';

export const MOOD_SCORES = [1, 2, 3, 4, 5] as const;
export type MoodScore = (typeof MOOD_SCORES)[number];

/** One check-in. `date` is its identity. Timestamps are epoch milliseconds. */
export interface MoodEntry {
  date: LocalDate;
  score: MoodScore;
  /** `MoodTag.key` values. */
  tags: string[];
  /** Time of the first save. */
  noteTime: number;
  updatedAt: number;
}

export type CheckIn = Pick<MoodEntry, 'date' | 'score' | 'tags'>;
