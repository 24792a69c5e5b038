import type { DateRange, HealthSamples } from '@mood-habit-journal/domain';

/** Read-only access to the steps and sleep in the phone's health store. */
export interface HealthSource {
  /** False on Android and on devices without a health store. No method may be called then. */
  readonly isAvailable: boolean;
  /** Returns whether the user has answered the permission sheet on this device, either way. */
  hasRequestedAccess(): Promise<boolean>;
  /** Shows the permission sheet if it is unanswered. The store never reveals the answer. */
  requestAccess(): Promise<void>;
  /** Requires an answered permission sheet. A denied type yields no samples. */
  readSamples(range: DateRange): Promise<HealthSamples>;
}
