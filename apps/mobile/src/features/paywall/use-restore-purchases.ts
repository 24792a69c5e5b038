import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/app-contexts';
import { type Action, useAction } from '../../hooks/use-action';
import { useShowToast } from '../../ui/toast';
import { useRefreshEntitlement } from './use-refresh-entitlement';

export function useRestorePurchases(): Action<[]> {
  const { t } = useTranslation();
  const { entitlementStore, systemUiTracker } = useServices();
  const refreshEntitlement = useRefreshEntitlement();
  const showToast = useShowToast();

  return useAction(async () => {
    await systemUiTracker.track(() => entitlementStore.restorePurchases());
    const subscription = await refreshEntitlement();
    showToast(t(subscription ? 'paywall.restore.restored' : 'paywall.restore.notFound'));
  }, t('paywall.restore.failed'));
}
