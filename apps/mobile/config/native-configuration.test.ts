import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv, promisify } from 'node:util';
import { LANGUAGES, resolveLanguage } from '@mood-habit-journal/domain';
import type { ExpoConfig } from 'expo/config';
import { AndroidConfig } from 'expo/config-plugins';
import { PERMISSION_TEXTS } from './permission-texts';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const EXAMPLE_VARIABLES = parseEnv(
  readFileSync(path.join(PROJECT_DIRECTORY, '.env.example'), 'utf8'),
);

jest.setTimeout(120_000);

async function runExpoConfig(
  type: 'public' | 'introspect',
  variables: object,
): Promise<ExpoConfig> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--json', '--type', type],
    {
      cwd: PROJECT_DIRECTORY,
      env: { NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', ...variables },
    },
  );
  return JSON.parse(stdout);
}

describe('with the variables of .env.example', () => {
  let config: ExpoConfig;

  beforeAll(async () => {
    config = await runExpoConfig('introspect', EXAMPLE_VARIABLES);
  });

  function getAndroidManifest(): AndroidConfig.Manifest.AndroidManifest {
    return config._internal?.modResults.android.manifest;
  }

  function getAndroidPermissions(mergeRule?: 'remove') {
    return getAndroidManifest()
      .manifest['uses-permission']?.filter(({ $ }) => $['tools:node'] === mergeRule)
      .map(({ $ }) => $['android:name']);
  }

  it('has HealthKit as its only iOS entitlement', () => {
    expect(config.ios?.entitlements).toEqual({ 'com.apple.developer.healthkit': true });
  });

  it('has iOS purpose strings only for Face ID and Health', () => {
    const keys = Object.keys(config.ios?.infoPlist ?? {});

    expect(keys.filter((key) => key.endsWith('UsageDescription')).sort()).toEqual([
      'NSFaceIDUsageDescription',
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
    ]);
  });

  it.each(['UIBackgroundModes', 'UIFileSharingEnabled'])('omits %s from Info.plist', (key) => {
    expect(config.ios?.infoPlist).not.toHaveProperty(key);
  });

  it('localizes the purpose strings in every language of the app', () => {
    const locales = Object.keys(config.locales ?? {});

    expect(locales.map((locale) => resolveLanguage([locale]))).toEqual(LANGUAGES);
  });

  it('declares no tracking in the privacy manifest', () => {
    expect(config.ios?.privacyManifests?.NSPrivacyTracking).toBe(false);
  });

  it('declares the required-reason APIs in the privacy manifest', () => {
    const apis = config.ios?.privacyManifests?.NSPrivacyAccessedAPITypes;

    expect(apis?.map((api) => api.NSPrivacyAccessedAPIType)).toEqual([
      'NSPrivacyAccessedAPICategoryUserDefaults',
      'NSPrivacyAccessedAPICategoryFileTimestamp',
      'NSPrivacyAccessedAPICategorySystemBootTime',
      'NSPrivacyAccessedAPICategoryDiskSpace',
    ]);
  });

  it.each([
    ['GADApplicationIdentifier', 'ca-app-pub-3940256099942544~1458002511'],
    ['GADDelayAppMeasurementInit', true],
  ])('sets %s in Info.plist', (key, expectedValue) => {
    expect(config.ios?.infoPlist?.[key]).toBe(expectedValue);
  });

  it.each([
    ['com.google.android.gms.ads.APPLICATION_ID', 'ca-app-pub-3940256099942544~3347511713'],
    ['com.google.android.gms.ads.DELAY_APP_MEASUREMENT_INIT', 'true'],
  ])('sets %s in the Android manifest', (name, expectedValue) => {
    const value = AndroidConfig.Manifest.getMainApplicationMetaDataValue(
      getAndroidManifest(),
      name,
    );

    expect(value).toBe(expectedValue);
  });

  it('requests only the expected Android permissions in the main manifest', () => {
    expect(getAndroidPermissions()?.sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });

  it.each([
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'android.permission.READ_MEDIA_IMAGES',
    'com.google.android.gms.permission.AD_ID',
    'com.google.android.c2dm.permission.RECEIVE',
  ])('removes %s from library manifests', (permission) => {
    expect(getAndroidPermissions('remove')).toContain(permission);
  });

  it.each([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.DETECT_SCREEN_CAPTURE',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
  ])('keeps %s in library manifests', (permission) => {
    expect(getAndroidPermissions('remove')).not.toContain(permission);
  });

  it.each([
    ['disables cloud backup', 'android:allowBackup', 'false'],
    ['does not restrict device-to-device transfer', 'android:dataExtractionRules', undefined],
  ])('%s on Android', (_behavior, attribute, expectedValue) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(getAndroidManifest());

    expect(application.$[attribute]).toBe(expectedValue);
  });

  it.each([
    ['colors', '#5B43C4'],
    ['colorsNight', '#B7A6FF'],
  ])('sets the Android accent color in %s', (modName, expectedColor) => {
    const colors = config._internal?.modResults.android[modName];

    expect(AndroidConfig.Colors.getColorsAsObject(colors)?.colorAccent).toBe(expectedColor);
  });
});

it('resolves the configuration of `expo export` with no variables', async () => {
  const config = await runExpoConfig('public', {});

  expect(config.slug).toBe('mood-habit-journal');
});

it('fails a native build with the name of each invalid variable', async () => {
  const variables = {
    ...EXAMPLE_VARIABLES,
    APP_ID: undefined,
    EXPO_PUBLIC_INSIGHT_URL: 'http://insight.example.com',
  };

  await expect(runExpoConfig('introspect', variables)).rejects.toThrow(
    /APP_ID is not set\s+EXPO_PUBLIC_INSIGHT_URL must match .* received "http:/,
  );
});

it.each(Object.entries(PERMISSION_TEXTS))(
  'has no ASCII double quote in the %s purpose strings',
  (_locale, texts) => {
    expect(Object.values(texts).join()).not.toContain('"');
  },
);
