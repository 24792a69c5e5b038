import type { Settings } from '../settings';

/** Returns the settings that apply after a restore on a phone that has `currentSettings`. */
export function resolveRestoredSettings(
  backupSettings: Settings,
  currentSettings: Settings,
): Settings {
  return {
    ...backupSettings,
    // Reflects a permission of this device. HealthKit crashes on a query before authorization.
    healthEnabled: currentSettings.healthEnabled,
    // An opt-out holds, whether it was made on this phone or on the one that wrote the file.
    aiEnabled: backupSettings.aiEnabled && currentSettings.aiEnabled,
    onboardingDone: true,
  };
}
