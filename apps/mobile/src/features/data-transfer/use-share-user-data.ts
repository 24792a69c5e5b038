import {
  createCsvArchive,
  serializeBackup,
  toLocalDate,
  type UserData,
} from '@mood-habit-journal/domain';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { yieldToEventLoop } from '../../concurrency/yield-to-event-loop';
import { saveBackupDate } from '../../database/backup-status';
import { fetchUserData } from '../../database/user-data';
import { useDatabase, useServices } from '../../hooks/app-contexts';
import { type Action, useAction } from '../../hooks/use-action';
import { getTagLabel } from '../../i18n/tag-label';
import type { GeneratedFile } from '../../services/document-service';

export type OutputFormat = 'backup' | 'json' | 'csv';

const JSON_EXPORT_INDENT_WIDTH = 2;

/** Returns the action that writes all user data to one file and opens the share sheet. */
export function useShareUserData(format: OutputFormat): Action<[]> {
  const { t } = useTranslation();
  const database = useDatabase();
  const { clock, documentService, systemUiTracker } = useServices();
  return useAction(async () => {
    // Lets the pending state render before serialization blocks the thread.
    await yieldToEventLoop();
    const now = clock.getNow();
    const file = createFile(format, await fetchUserData(database), now, t);
    await systemUiTracker.track(() => documentService.shareFile(file));
    if (format === 'backup') {
      // The file is already shared, so a failure to store its date must not be reported as its own.
      await saveBackupDate(database, toLocalDate(now)).catch(() => undefined);
    }
  }, t('dataTransfer.fileFailed'));
}

function createFile(
  format: OutputFormat,
  userData: UserData,
  now: Date,
  t: TFunction,
): GeneratedFile {
  const date = toLocalDate(now);
  switch (format) {
    case 'backup':
      return {
        name: `mood-journal-backup-${date}.json`,
        mimeType: 'application/json',
        content: serializeBackup(userData, now),
      };
    case 'json':
      return {
        name: `mood-journal-export-${date}.json`,
        mimeType: 'application/json',
        content: serializeBackup(userData, now, JSON_EXPORT_INDENT_WIDTH),
      };
    case 'csv':
      return {
        name: `mood-journal-csv-${date}.zip`,
        mimeType: 'application/zip',
        content: createCsvArchive(userData, (tag) => getTagLabel(tag, t), now),
      };
  }
}
