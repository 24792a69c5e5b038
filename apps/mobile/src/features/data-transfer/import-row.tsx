import Import from 'lucide-react-native/icons/import';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { ButtonRow } from '../../ui/list-row';

export function ImportRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ButtonRow
      icon={Import}
      title={t('dataTransfer.import')}
      description={t('dataTransfer.importDescription')}
      onPress={() => navigation.navigate('Import')}
    />
  );
}
