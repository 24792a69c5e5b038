import type { LocalDate } from '@mood-habit-journal/domain';

/** Returns the prompt for a journal entry on `date` that has not been started. */
export function useJournalPrompt(date: LocalDate): string {
  return date;
}
