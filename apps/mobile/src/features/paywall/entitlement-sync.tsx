import { type ReactNode, useCallback, useEffect } from 'react';
import { useServices, useSettings, useToday } from '../../hooks/app-contexts';
import { useForegroundListener } from '../../hooks/use-foreground-listener';
import { useRefreshEntitlement } from './use-refresh-entitlement';

/** Keeps the cached entitlement equal to the store's. */
export function EntitlementSync(): ReactNode {
  const { entitlementStore, networkMonitor } = useServices();
  const { onboardingDone } = useSettings();
  const today = useToday();
  const refreshEntitlement = useRefreshEntitlement();

  const requestRefresh = useCallback(() => {
    // After a failure, the cached entitlement and its grace period apply until the next trigger.
    refreshEntitlement().catch(() => undefined);
  }, [refreshEntitlement]);

  // Delete all removes the cached entitlement and resets `onboardingDone`.
  useEffect(() => requestRefresh(), [requestRefresh, onboardingDone, today]);
  useEffect(() => entitlementStore.subscribe(requestRefresh), [entitlementStore, requestRefresh]);
  useEffect(() => networkMonitor.subscribe(requestRefresh), [networkMonitor, requestRefresh]);
  useForegroundListener(requestRefresh);

  return null;
}
