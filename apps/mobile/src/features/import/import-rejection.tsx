import { ImportError } from '@mood-habit-journal/domain';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import type { PickedDocument } from '../../services/document-service';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ScrollScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { ChooseFileButton } from './choose-file-button';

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
  const footer = (
    <>
      {canRestore && (
        <Button
          label={t('importData.restoreInstead')}
          onPress={() => navigation.replace('Restore', { document })}
        />
      )}
      <ChooseFileButton
        variant={canRestore ? 'plain' : 'primary'}
        label={t('dataTransfer.restore.chooseAnother')}
      />
    </>
  );
  return (
    <ScrollScreen footer={footer}>
      <EmptyState icon={FileX} title={t('importData.rejectedTitle')} message={message}>
        <Text variant="callout" align="center">
          {t('dataTransfer.restore.nothingChanged')}
        </Text>
      </EmptyState>
    </ScrollScreen>
  );
}
