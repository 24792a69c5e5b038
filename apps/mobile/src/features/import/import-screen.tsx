import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useScreenTitle } from '../../navigation/use-screen-title';
import { DocumentImport } from './document-import';
import { ImportInstructions } from './import-instructions';

export function ImportScreen({ route }: ScreenProps<'Import'>): ReactNode {
  const { t } = useTranslation();
  useScreenTitle(t('importData.title'));
  return route.params ? (
    <DocumentImport document={route.params.document} />
  ) : (
    <ImportInstructions />
  );
}
