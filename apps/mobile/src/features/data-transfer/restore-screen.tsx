import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useScreenTitle } from '../../navigation/use-screen-title';
import { LoadingState } from '../../ui/loading-state';
import { RestoreConfirmation } from './restore-confirmation';
import { RestoreRejection } from './restore-rejection';
import { RestoreResult } from './restore-result';
import { useRestorePreview } from './use-restore-preview';

export function RestoreScreen({ route }: ScreenProps<'Restore'>): ReactNode {
  const { t } = useTranslation();
  const { document } = route.params;
  const state = useRestorePreview(document);
  const [isRestored, setIsRestored] = useState(false);
  useScreenTitle(t('dataTransfer.restore.title'));

  switch (state.status) {
    case 'loading':
      return <LoadingState />;
    case 'rejected':
      return <RestoreRejection document={document} failure={state.failure} />;
    case 'ready':
      return isRestored ? (
        <RestoreResult summary={state.preview.backupSummary} />
      ) : (
        <RestoreConfirmation
          fileName={document.name}
          preview={state.preview}
          onRestored={() => setIsRestored(true)}
        />
      );
  }
}
