import { MAX_FILE_SIZE_MB } from '@mood-habit-journal/domain';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../i18n/formatter';
import type { RestoreFailure } from './use-restore-preview';

/** Table names stay as the file spells them, so that the user can find the row in an editor. */
export function formatRestoreFailure(
  failure: RestoreFailure,
  t: TFunction,
  formatter: Formatter,
): string {
  switch (failure.code) {
    case 'tooLarge':
      return t('dataTransfer.failure.tooLarge', { limit: MAX_FILE_SIZE_MB });
    case 'invalidTable':
      return t('dataTransfer.failure.invalidTable', { table: failure.table });
    case 'invalidRecord':
    case 'duplicateId':
    case 'orphanLog':
      return t(`dataTransfer.failure.${failure.code}`, {
        table: failure.table,
        row: failure.rowNumber,
      });
    case 'duplicateDate':
      return t('dataTransfer.failure.duplicateDate', {
        table: failure.table,
        row: failure.rowNumber,
        date: formatter.formatDate(failure.date, 'medium'),
      });
    default:
      return t(`dataTransfer.failure.${failure.code}`);
  }
}
