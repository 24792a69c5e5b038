import { applyStoreResponse, type Subscription } from '@mood-habit-journal/domain';
import { useCallback } from 'react';
import { fetchEntitlement, updateEntitlement } from '../../database/entitlement';
import { useDatabase, useServices } from '../../hooks/app-contexts';

/**
 * Returns a function that queries the store, caches the response and returns the subscription.
 * If the store is unreachable, that function rejects and the cache is unchanged.
 */
export function useRefreshEntitlement(): () => Promise<Subscription | null> {
  const database = useDatabase();
  const { clock, entitlementStore, networkMonitor } = useServices();

  return useCallback(async () => {
    const initial = await fetchEntitlement(database);
    const [subscription, isOnline] = await Promise.all([
      entitlementStore.getSubscription(),
      networkMonitor.isOnline(),
    ]);
    await updateEntitlement(database, (current) => {
      // A slow response must not revoke a purchase that a concurrent refresh has cached.
      const isStale = subscription === null && current.expiresAt !== initial.expiresAt;
      return isStale
        ? current
        : applyStoreResponse(current, { subscription, isOnline }, clock.getNow());
    });
    return subscription;
  }, [clock, database, entitlementStore, networkMonitor]);
}
