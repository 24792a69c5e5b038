import type { LocalDate } from '../local-date';

export const STEP_COUNT_THRESHOLD = 8000;
export const SLEEP_MINUTES_THRESHOLD = 7 * 60;

/** A null measurement is unknown, not zero. */
export interface HealthDay {
  date: LocalDate;
  steps: number | null;
  /** The sleep that ended on `date`. */
  sleepMinutes: number | null;
  syncedAt: number;
}
