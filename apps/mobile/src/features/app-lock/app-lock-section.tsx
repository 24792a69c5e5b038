import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeDeviceValue, saveDeviceValue } from '../../database/device-values';
import { useDatabase } from '../../hooks/app-contexts';
import { useAction } from '../../hooks/use-action';
import { useFocusedQuery } from '../../hooks/use-query';
import { SwitchRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { APP_LOCK_ENABLED } from './app-lock-enabled';
import { useAuthenticate } from './use-authenticate';

export function AppLockSection(): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const authenticate = useAuthenticate();
  const isEnabled = useFocusedQuery(observeDeviceValue, APP_LOCK_ENABLED);

  const setEnabled = useAction(async (shouldEnable: boolean) => {
    const result = await authenticate();
    if (result === 'success' || (result === 'notEnrolled' && !shouldEnable)) {
      await saveDeviceValue(database, APP_LOCK_ENABLED, shouldEnable);
    }
  });

  return (
    <Section title={t('appLock.title')} footnote={t('appLock.footnote')}>
      <SwitchRow
        icon={Lock}
        title={t('appLock.switchLabel')}
        value={isEnabled ?? false}
        disabled={isEnabled === undefined || setEnabled.isPending}
        onValueChange={setEnabled.run}
      />
    </Section>
  );
}
