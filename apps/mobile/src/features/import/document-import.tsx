import type { RecordSummary } from '@mood-habit-journal/domain';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDatabase, useServices } from '../../hooks/app-contexts';
import type { PickedDocument } from '../../services/document-service';
import { Column } from '../../ui/layout';
import { LoadingState } from '../../ui/loading-state';
import { Text } from '../../ui/text';
import { ImportRejection } from './import-rejection';
import { ImportResult } from './import-result';
import { ImportReview } from './import-review';
import { type ImportFile, loadImportFile } from './load-import-file';

type ImportState =
  | { status: 'loading' }
  | { status: 'rejected'; error: unknown }
  | { status: 'ready'; file: ImportFile }
  | { status: 'imported'; additions: RecordSummary };

export function DocumentImport({ document }: { document: PickedDocument }): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const { documentService } = useServices();
  const [state, setState] = useState<ImportState>({ status: 'loading' });

  useEffect(() => {
    loadImportFile(database, documentService, document).then(
      (file) => setState({ status: 'ready', file }),
      (error: unknown) => setState({ status: 'rejected', error }),
    );
  }, [database, documentService, document]);

  switch (state.status) {
    case 'loading':
      return (
        <Column>
          <LoadingState />
          <Text color="textSecondary" align="center">
            {t('importData.reading')}
          </Text>
        </Column>
      );
    case 'rejected':
      return <ImportRejection document={document} error={state.error} />;
    case 'ready':
      return (
        <ImportReview
          file={state.file}
          onImported={(additions) => setState({ status: 'imported', additions })}
          onRejected={(error) => setState({ status: 'rejected', error })}
        />
      );
    case 'imported':
      return <ImportResult additions={state.additions} />;
  }
}
