import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { AppLockGate } from '../features/app-lock/app-lock-gate';
import { useTheme } from '../ui/theme';
import type { Theme } from '../ui/theme-tokens';
import { ToastProvider } from '../ui/toast';
import { BackgroundEffects } from './background-effects';
import { StackNavigator } from './stack-navigator';

export const AppNavigation = memo(function AppNavigation(): ReactNode {
  const theme = useTheme();
  return (
    <ToastProvider>
      <AppLockGate>
        <NavigationContainer theme={toNavigationTheme(theme)}>
          <StackNavigator />
          <BackgroundEffects />
        </NavigationContainer>
      </AppLockGate>
    </ToastProvider>
  );
});

function toNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.divider,
      notification: colors.accent,
    },
  };
}
