import { type LocalDate, MINUTES_PER_HOUR } from '../local-date';

export const STEP_COUNT_THRESHOLD = 8000;
export const SLEEP_MINUTES_THRESHOLD = 7 * MINUTES_PER_HOUR;

/** A null measurement is unknown, not zero. */
export interface HealthDay {
  date: LocalDate;
  steps: number | null;
  /** The sleep that ended on `date`. */
  sleepMinutes: number | null;
  syncedAt: number;
}
