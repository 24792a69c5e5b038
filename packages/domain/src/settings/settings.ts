import type { Language } from './language';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface Settings {
  /** Null follows the device language. */
  language: Language | null;
  theme: ThemePreference;
  /** Local times as `HH:MM`. */
  reminderTimes: string[];
  healthEnabled: boolean;
  /** If false, the app makes no request to the insight server. */
  aiEnabled: boolean;
  onboardingDone: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  language: null,
  theme: 'system',
  reminderTimes: [],
  healthEnabled: false,
  aiEnabled: true,
  onboardingDone: false,
};
