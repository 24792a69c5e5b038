import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocumentPicker } from '../hooks/use-document-picker';
import type { PickedDocument } from '../services/document-service';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { ScrollScreen } from './screen';
import { Text } from './text';

interface FileRejectionProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Opens the screen that does accept the file, if there is one. */
  redirectButton: ReactNode;
  onPickAnother: (document: PickedDocument) => void;
}

export function FileRejection({
  icon,
  title,
  message,
  redirectButton,
  onPickAnother,
}: FileRejectionProps): ReactNode {
  const { t } = useTranslation();
  const picker = useDocumentPicker(onPickAnother);

  const footer = (
    <>
      {redirectButton}
      <Button
        variant={redirectButton ? 'plain' : 'primary'}
        label={t('dataTransfer.restore.chooseAnother')}
        isPending={picker.isPending}
        onPress={picker.run}
      />
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      <EmptyState icon={icon} title={title} message={message}>
        <Text variant="callout" align="center">
          {t('dataTransfer.restore.nothingChanged')}
        </Text>
      </EmptyState>
    </ScrollScreen>
  );
}
