import FileX from 'lucide-react-native/icons/file-x';
import Import from 'lucide-react-native/icons/import';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/language-provider';
import { useAppNavigation } from '../../navigation/routes';
import type { PickedDocument } from '../../services/document-service';
import { Button } from '../../ui/button';
import { FileRejection } from '../../ui/file-rejection';
import { formatRestoreFailure } from './restore-failure-message';
import type { RestoreFailure } from './use-restore-preview';

interface RestoreRejectionProps {
  document: PickedDocument;
  failure: RestoreFailure;
}

export function RestoreRejection({ document, failure }: RestoreRejectionProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const canImport = failure.code === 'otherApp';
  const importButton = canImport && (
    <Button
      label={t('dataTransfer.restore.importInstead')}
      onPress={() => navigation.replace('Import', { document })}
    />
  );

  return (
    <FileRejection
      icon={canImport ? Import : FileX}
      title={t(`dataTransfer.restore.${canImport ? 'otherAppTitle' : 'rejectedTitle'}`)}
      message={formatRestoreFailure(failure, t, formatter)}
      redirectButton={importButton}
      onPickAnother={(nextDocument) => navigation.replace('Restore', { document: nextDocument })}
    />
  );
}
