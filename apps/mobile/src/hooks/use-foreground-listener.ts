import { useLifecycleListener } from './use-lifecycle-listener';

/** Calls the latest `listener` each time that the app becomes active. */
export function useForegroundListener(listener: () => void): void {
  useLifecycleListener((state) => {
    if (state === 'active') {
      listener();
    }
  });
}
