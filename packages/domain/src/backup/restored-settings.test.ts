import { describe, expect, it } from 'vitest';
import { DEFAULT_SETTINGS } from '../settings';
import { resolveRestoredSettings } from './restored-settings';

describe('resolveRestoredSettings', () => {
  it.each([
    ['language', 'ko', 'de', 'ko'],
    ['theme', 'dark', 'light', 'dark'],
    ['reminderTimes', ['21:00'], ['08:00'], ['21:00']],
    ['healthEnabled', true, false, false],
    ['healthEnabled', false, true, true],
    ['aiEnabled', true, true, true],
    ['aiEnabled', true, false, false],
    ['aiEnabled', false, true, false],
    ['onboardingDone', false, false, true],
  ])(
    'resolves %s of %j in the file, %j on the phone, to %j',
    (key, backupValue, currentValue, expected) => {
      const settings = resolveRestoredSettings(
        { ...DEFAULT_SETTINGS, [key]: backupValue },
        { ...DEFAULT_SETTINGS, [key]: currentValue },
      );

      expect(settings[key]).toEqual(expected);
    },
  );
});
