import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../../hooks/app-contexts';
import type { AdStatus } from '../../services/ad-service';

export function useAdStatus(): AdStatus {
  const { adService } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => adService.subscribe(listener),
    [adService],
  );
  return useSyncExternalStore(subscribe, () => adService.getStatus());
}
