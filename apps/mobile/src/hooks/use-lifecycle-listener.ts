import { useEffect, useEffectEvent } from 'react';
import type { LifecycleState } from '../services/app-lifecycle';
import { useServices } from './app-contexts';

/** Calls the latest `listener` on each change of the app's lifecycle state. */
export function useLifecycleListener(listener: (state: LifecycleState) => void): void {
  const { appLifecycle } = useServices();
  const handleChange = useEffectEvent(listener);
  useEffect(() => appLifecycle.subscribe((state) => handleChange(state)), [appLifecycle]);
}
