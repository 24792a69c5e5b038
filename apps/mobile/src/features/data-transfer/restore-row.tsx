import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { ButtonRow } from '../../ui/list-row';
import { useDocumentPicker } from '../../hooks/use-document-picker';

export function RestoreRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const picker = useDocumentPicker((document) => navigation.navigate('Restore', { document }));
  return (
    <ButtonRow
      icon={ArchiveRestore}
      title={t('dataTransfer.restore.row')}
      isPending={picker.isPending}
      onPress={picker.run}
    />
  );
}
