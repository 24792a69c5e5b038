import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from './app-contexts';

export function useIsAppActive(): boolean {
  const { appLifecycle } = useServices();
  return useSyncExternalStore(
    useCallback((listener) => appLifecycle.subscribe(listener), [appLifecycle]),
    () => appLifecycle.getState() === 'active',
  );
}
