import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../ui/layout';
import { ScrollScreen } from '../../ui/screen';
import { TabHeader } from '../../ui/tab-header';

/** `children` are the sections, which belong to their own features. */
export function SettingsScreen({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <TabHeader title={t('app.tabs.Settings')} />
      <Column gap="xl">{children}</Column>
    </ScrollScreen>
  );
}
