import { ImportError } from '@mood-habit-journal/domain';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import type { PickedDocument } from '../../services/document-service';
import { Button } from '../../ui/button';
import { FileRejection } from '../../ui/file-rejection';

const MAX_QUOTED_VALUE_LENGTH = 40;

interface ImportRejectionProps {
  document: PickedDocument;
  error: unknown;
}

export function ImportRejection({ document, error }: ImportRejectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canRestore = error instanceof ImportError && error.code === 'ownBackup';
  const message =
    error instanceof ImportError
      ? t(`importData.error.${error.code}`, {
          value: error.value.slice(0, MAX_QUOTED_VALUE_LENGTH),
        })
      : t('dataTransfer.failure.unreadable');
  const restoreButton = canRestore && (
    <Button
      label={t('importData.restoreInstead')}
      onPress={() => navigation.replace('Restore', { document })}
    />
  );

  return (
    <FileRejection
      icon={FileX}
      title={t('importData.rejectedTitle')}
      message={message}
      redirectButton={restoreButton}
      onPickAnother={(nextDocument) => navigation.replace('Import', { document: nextDocument })}
    />
  );
}
