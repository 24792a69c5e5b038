import {
  assertBackupSize,
  BackupError,
  type BackupFailure,
  parseBackup,
  type RecordSummary,
  summarizeRecords,
  type UserData,
} from '@mood-habit-journal/domain';
import { useEffect, useState } from 'react';
import type { Database } from '../../database/database';
import { fetchRecordSummary } from '../../database/record-summary';
import { useDatabase, useServices } from '../../hooks/app-contexts';
import type { DocumentService, PickedDocument } from '../../services/document-service';

export type RestoreFailure = BackupFailure | { code: 'unreadable' };

export interface RestorePreview {
  backup: UserData;
  backupSummary: RecordSummary;
  /** Null if the phone has no records to replace. */
  currentSummary: RecordSummary | null;
}

type PreviewState =
  | { status: 'loading' }
  | { status: 'rejected'; failure: RestoreFailure }
  | { status: 'ready'; preview: RestorePreview };

/** Reads and validates `document`. Writes nothing. */
export function useRestorePreview(document: PickedDocument): PreviewState {
  const database = useDatabase();
  const { documentService } = useServices();
  const [state, setState] = useState<PreviewState>({ status: 'loading' });

  useEffect(() => {
    loadPreview(database, documentService, document).then(
      (preview) => setState({ status: 'ready', preview }),
      (error: unknown) =>
        setState({
          status: 'rejected',
          failure: error instanceof BackupError ? error.failure : { code: 'unreadable' },
        }),
    );
  }, [database, documentService, document]);

  return state;
}

async function loadPreview(
  database: Database,
  documentService: DocumentService,
  document: PickedDocument,
): Promise<RestorePreview> {
  assertBackupSize(document.sizeBytes);
  const backup = parseBackup(await documentService.readDocument(document));
  const currentSummary = await fetchRecordSummary(database);
  const hasRecords = currentSummary.dateRange !== null || currentSummary.habitCount > 0;
  return {
    backup,
    backupSummary: summarizeRecords(backup),
    currentSummary: hasRecords ? currentSummary : null,
  };
}
