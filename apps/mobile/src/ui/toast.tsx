import { useIsFocused } from '@react-navigation/native';
import { createContext, type ReactNode, use, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { createRequiredContext } from '../hooks/create-required-context';
import { useIsAppActive } from '../hooks/use-is-app-active';
import { Text } from './text';
import { useTheme } from './theme';
import { radius, spacing } from './theme-tokens';

const TOAST_DURATION_MS = 5000;

// An object, so that showing the same message again restarts the timer.
interface Toast {
  message: string;
}

const ToastContext = createContext<Toast | null>(null);
const [ShowToastContext, useShowToast] =
  createRequiredContext<(message: string) => void>('ShowToastContext');
export { useShowToast };

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const showToast = useCallback((message: string) => setToast({ message }), []);
  const isAppActive = useIsAppActive();

  useEffect(() => {
    // The error of a save on backgrounding stays until the user has returned.
    if (!toast || !isAppActive) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, isAppActive]);

  return (
    <ShowToastContext value={showToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </ShowToastContext>
  );
}

/** Draws the toast inside the focused screen: a native modal would cover one at the root. */
export function ToastOutlet(): ReactNode {
  const { colors } = useTheme();
  const toast = use(ToastContext);
  const isFocused = useIsFocused();
  if (!toast || !isFocused) {
    return null;
  }
  return (
    <View style={[styles.toast, { backgroundColor: colors.text }]}>
      <Text role="alert" variant="callout" color="background">
        {toast.message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.lg,
    right: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.md,
    pointerEvents: 'none',
  },
});
