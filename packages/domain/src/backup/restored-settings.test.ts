import { describe, expect, it } from 'vitest';
import { DEFAULT_SETTINGS } from '../settings';
import { resolveRestoredSettings, resolveRevertedSettings } from './restored-settings';

describe('resolveRestoredSettings', () => {
  it.each([
    ['language', 'ko', 'de', 'ko'],
    ['theme', 'dark', 'light', 'dark'],
    ['reminderTimes', ['21:00'], ['08:00'], ['21:00']],
    [
      'reminderTimes',
      ['04:00', '01:00', '01:00', '02:00', '03:00'],
      [],
      ['01:00', '02:00', '03:00'],
    ],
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

describe('resolveRevertedSettings', () => {
  const restoredSettings = { ...DEFAULT_SETTINGS, theme: 'dark', reminderTimes: ['21:00'] };

  it('reverts the settings that the restore applied', () => {
    const currentSettings = structuredClone(restoredSettings);

    expect(resolveRevertedSettings(DEFAULT_SETTINGS, restoredSettings, currentSettings)).toEqual(
      DEFAULT_SETTINGS,
    );
  });

  it('keeps an opt-out made after the restore', () => {
    const currentSettings = { ...restoredSettings, aiEnabled: false };

    expect(resolveRevertedSettings(DEFAULT_SETTINGS, restoredSettings, currentSettings)).toEqual({
      ...DEFAULT_SETTINGS,
      aiEnabled: false,
    });
  });
});
