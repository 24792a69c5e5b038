import { MAX_REMINDER_COUNT, normalizeReminderTimes } from '../reminder';
import type { Settings } from '../settings';

/** Returns the settings that apply after a restore on a phone that has `currentSettings`. */
export function resolveRestoredSettings(
  backupSettings: Settings,
  currentSettings: Settings,
): Settings {
  return {
    ...backupSettings,
    reminderTimes: normalizeReminderTimes(backupSettings.reminderTimes).slice(
      0,
      MAX_REMINDER_COUNT,
    ),
    // Reflects a permission of this device. HealthKit crashes on a query before authorization.
    healthEnabled: currentSettings.healthEnabled,
    // An opt-out in either `backupSettings` or `currentSettings` takes precedence.
    aiEnabled: backupSettings.aiEnabled && currentSettings.aiEnabled,
    onboardingDone: true,
  };
}

/** Returns the settings after an Undo: `replacedSettings`, plus each change made since the restore. */
export function resolveRevertedSettings(
  replacedSettings: Settings,
  restoredSettings: Settings,
  currentSettings: Settings,
): Settings {
  const laterChanges = Object.entries(currentSettings).filter(
    ([key, value]) =>
      JSON.stringify(value) !== JSON.stringify(restoredSettings[key as keyof Settings]),
  );
  return { ...replacedSettings, ...Object.fromEntries(laterChanges) };
}
