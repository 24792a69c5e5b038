import { LOCKED_STATE, reduceLockState, UNLOCKED_STATE } from '@mood-habit-journal/domain';
import { useEffect, useEffectEvent, useReducer } from 'react';
import { useServices } from '../../hooks/app-contexts';
import { useIsAppActive } from '../../hooks/use-is-app-active';
import { useLifecycleListener } from '../../hooks/use-lifecycle-listener';
import { useAuthenticate } from './use-authenticate';

interface AppLock {
  /** 'covered' hides the content, in the task switcher for example, but needs no authentication. */
  status: 'unlocked' | 'covered' | 'locked' | 'authenticating';
  requestUnlock: () => Promise<void>;
}

export function useAppLock(isEnabled: boolean): AppLock {
  const { clock, systemUiTracker } = useServices();
  const authenticate = useAuthenticate();
  const isAppActive = useIsAppActive();
  const [state, dispatch] = useReducer(reduceLockState, isEnabled ? LOCKED_STATE : UNLOCKED_STATE);

  useLifecycleListener((lifecycleState) => {
    const timestamp = clock.getNow().getTime();
    if (lifecycleState === 'active') {
      dispatch({ type: 'foreground', timestamp });
    } else if (lifecycleState === 'background' && isEnabled) {
      dispatch({ type: 'background', timestamp, isSystemUiOpen: systemUiTracker.isOpen() });
    }
  });

  async function requestUnlock(): Promise<void> {
    dispatch({ type: 'authenticationStart' });
    const result = await authenticate();
    // Without a device passcode nobody can authenticate, and removing it required the passcode.
    dispatch({ type: 'authenticationEnd', isAuthorized: result !== 'failure' });
  }

  const isPromptDue = isEnabled && isAppActive && state.status === 'locked' && state.shouldPrompt;
  const showPrompt = useEffectEvent(requestUnlock);
  useEffect(() => {
    if (isPromptDue) {
      void showPrompt();
    }
  }, [isPromptDue]);

  if (!isEnabled || (state.status === 'unlocked' && isAppActive)) {
    return { status: 'unlocked', requestUnlock };
  }
  const isLocked = state.status === 'locked' || state.status === 'authenticating';
  return { status: isLocked ? state.status : 'covered', requestUnlock };
}
