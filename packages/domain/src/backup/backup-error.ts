import type { LocalDate } from '../local-date';
import type { BackupTableName } from './tables';

/** `rowNumber` is 1-based. No variant holds text that the user typed. */
export type BackupFailure =
  | { code: 'tooLarge'; sizeBytes: number }
  | { code: 'notUtf8' }
  | { code: 'notJson' }
  | { code: 'truncated' }
  | { code: 'otherApp' }
  | { code: 'notBackup' }
  | { code: 'newerVersion'; schemaVersion: number }
  | { code: 'invalidTable'; table: BackupTableName }
  | { code: 'invalidRecord'; table: BackupTableName; rowNumber: number; column: string | null }
  | { code: 'duplicateId'; table: BackupTableName; rowNumber: number }
  | { code: 'duplicateDate'; table: BackupTableName; rowNumber: number; date: LocalDate }
  | { code: 'orphanLog'; table: 'habit_logs'; rowNumber: number };

export class BackupError extends Error {
  override readonly name = 'BackupError';
  readonly failure: BackupFailure;

  constructor(failure: BackupFailure) {
    super(`backup file rejected: ${JSON.stringify(failure)}`);
    this.failure = failure;
  }
}
