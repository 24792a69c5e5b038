import type { ThemePreference } from '@mood-habit-journal/domain';

export interface SystemUi {
  /** Applies the theme to what the OS draws: dialogs, pickers, the keyboard and the root view. */
  applyTheme(preference: ThemePreference, backgroundColor: string): void;
  hideSplashScreen(): void;
}
