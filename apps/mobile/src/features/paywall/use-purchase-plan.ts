import type { SubscriptionPlan } from '@mood-habit-journal/domain';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/app-contexts';
import { type Action, useAction } from '../../hooks/use-action';
import { useShowToast } from '../../ui/toast';
import { useRefreshEntitlement } from './use-refresh-entitlement';

/** Runs a purchase, and shows a toast for each outcome that unlocks nothing. */
export function usePurchasePlan(): Action<[SubscriptionPlan]> {
  const { t } = useTranslation();
  const { entitlementStore, systemUiTracker } = useServices();
  const refreshEntitlement = useRefreshEntitlement();
  const showToast = useShowToast();

  return useAction(async (plan: SubscriptionPlan) => {
    const outcome = await systemUiTracker.track(() => entitlementStore.purchasePlan(plan));
    if (outcome !== 'purchased') {
      showToast(t(`paywall.purchase.${outcome}`));
      return;
    }
    // The user has paid, so a failed refresh must not be reported as a refusal.
    const subscription = await refreshEntitlement().catch(() => null);
    if (!subscription) {
      showToast(t('paywall.purchase.unconfirmed'));
    }
  }, t('paywall.purchase.refused'));
}
