import FileX from 'lucide-react-native/icons/file-x';
import Import from 'lucide-react-native/icons/import';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/language-provider';
import { useAppNavigation } from '../../navigation/routes';
import type { PickedDocument } from '../../services/document-service';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ScrollScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { formatRestoreFailure } from './restore-failure-message';
import { useDocumentPicker } from '../../hooks/use-document-picker';
import type { RestoreFailure } from './use-restore-preview';

interface RestoreRejectionProps {
  document: PickedDocument;
  failure: RestoreFailure;
}

export function RestoreRejection({ document, failure }: RestoreRejectionProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const picker = useDocumentPicker((nextDocument) =>
    navigation.replace('Restore', { document: nextDocument }),
  );
  const canImport = failure.code === 'otherApp';
  const footer = (
    <>
      {canImport && (
        <Button
          label={t('dataTransfer.restore.importInstead')}
          onPress={() => navigation.replace('Import', { document })}
        />
      )}
      <Button
        variant={canImport ? 'plain' : 'primary'}
        label={t('dataTransfer.restore.chooseAnother')}
        onPress={picker.run}
      />
    </>
  );
  return (
    <ScrollScreen footer={footer}>
      <EmptyState
        icon={canImport ? Import : FileX}
        title={t(`dataTransfer.restore.${canImport ? 'otherAppTitle' : 'rejectedTitle'}`)}
        message={formatRestoreFailure(failure, t, formatter)}
      >
        <Text variant="callout" align="center">
          {t('dataTransfer.restore.nothingChanged')}
        </Text>
      </EmptyState>
    </ScrollScreen>
  );
}
