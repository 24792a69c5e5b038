import type { LocalDate } from '../local-date';

/** Limits typing only. Stored text is never truncated. */
export const MAX_JOURNAL_BODY_LENGTH = 2000;

/** `date` is its identity. Timestamps are epoch milliseconds. */
export interface JournalEntry {
  date: LocalDate;
  /** The prompt that the entry was started with; empty for an imported entry. */
  prompt: string;
  body: string;
  createdAt: number;
  updatedAt: number;
}
