import type { SubscriptionPlan } from '@mood-habit-journal/domain';
import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/app-contexts';

interface PlansQuery {
  /** Undefined while loading. Empty if the store is unreachable. */
  plans: SubscriptionPlan[] | undefined;
  reloadPlans: () => void;
}

export function usePlans(): PlansQuery {
  const { entitlementStore } = useServices();
  const [plans, setPlans] = useState<SubscriptionPlan[]>();

  useEffect(() => {
    if (plans === undefined) {
      entitlementStore.getPlans().then(setPlans, () => setPlans([]));
    }
  }, [entitlementStore, plans]);

  return { plans, reloadPlans: () => setPlans(undefined) };
}
