import { resolveLanguage, type Settings } from '@mood-habit-journal/domain';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useServices } from '../hooks/app-contexts';
import { LanguageProvider } from '../i18n/language-provider';
import { ThemeContext } from '../ui/theme';
import { darkTheme, lightTheme } from '../ui/theme-tokens';

interface AppearanceProviderProps {
  settings: Pick<Settings, 'language' | 'theme'>;
  children: ReactNode;
}

/** Applies the language and the theme, then hides the splash screen. */
export function AppearanceProvider({ settings, children }: AppearanceProviderProps): ReactNode {
  const { systemUi, getLocaleTags } = useServices();
  const systemScheme = useColorScheme();
  const isDark = (settings.theme === 'system' ? systemScheme : settings.theme) === 'dark';
  const theme = isDark ? darkTheme : lightTheme;

  useEffect(() => {
    systemUi.applyTheme(settings.theme, theme.colors.background);
  }, [systemUi, settings.theme, theme]);

  useEffect(() => {
    systemUi.hideSplashScreen();
  }, [systemUi]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <LanguageProvider language={settings.language ?? resolveLanguage(getLocaleTags())}>
        {children}
      </LanguageProvider>
    </ThemeContext>
  );
}
