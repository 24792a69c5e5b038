import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { observeDeviceValue } from '../../database/device-values';
import { useServices } from '../../hooks/app-contexts';
import { useQuery } from '../../hooks/use-query';
import { Column } from '../../ui/layout';
import { useTheme } from '../../ui/theme';
import { APP_LOCK_ENABLED } from './app-lock-enabled';
import { LockScreen } from './lock-screen';
import { useAppLock } from './use-app-lock';

/** Covers `children` while the app is locked. They stay mounted, so that no input is lost. */
export function AppLockGate({ children }: PropsWithChildren): ReactNode {
  const isEnabled = useQuery(observeDeviceValue, APP_LOCK_ENABLED);
  return isEnabled !== undefined && <Lockable isEnabled={isEnabled}>{children}</Lockable>;
}

function Lockable({ isEnabled, children }: PropsWithChildren<{ isEnabled: boolean }>): ReactNode {
  const { Overlay, PreviewBlocker } = useServices().privacyScreen;
  const { colors } = useTheme();
  const { status, requestUnlock } = useAppLock(isEnabled);
  const isHidden = status !== 'unlocked';
  return (
    <>
      {/* The overlay can appear a frame late. A flattened view would reattach its native children. */}
      <Column fill collapsable={false} aria-hidden={isHidden} style={isHidden && styles.hidden}>
        {children}
      </Column>
      {isEnabled && <PreviewBlocker />}
      {isHidden && (
        <Overlay>
          <Column fill style={{ backgroundColor: colors.background }}>
            {status !== 'covered' && (
              <LockScreen isAuthenticating={status === 'authenticating'} onUnlock={requestUnlock} />
            )}
          </Column>
        </Overlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: 'none' },
});
