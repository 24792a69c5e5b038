// Lets this file import other TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import { BLOCKED_ANDROID_PERMISSIONS } from './config/blocked-android-permissions';
import { PERMISSION_TEXTS } from './config/permission-texts';
import { PRIVACY_MANIFEST } from './config/privacy-manifest';
import { withAndroidAccentColor } from './config/with-android-accent-color';
import { withBuildEnvironmentCheck } from './config/with-build-environment-check';
import { withoutPushEntitlement } from './config/without-push-entitlement';
import { version } from './package.json';
import { darkTheme, lightTheme } from './src/ui/theme-tokens';

// The defaults only let the config load: a native build fails on a missing variable.
const {
  APP_ID = 'com.example.moodhabitjournal',
  ADMOB_IOS_APP_ID = '',
  ADMOB_ANDROID_APP_ID = '',
  EAS_PROJECT_ID,
} = process.env;

const config: ExpoConfig = {
  name: 'Mood Habit Journal',
  slug: 'mood-habit-journal',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: lightTheme.colors.accent,
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    Object.entries(PERMISSION_TEXTS).map(([locale, texts]) => [locale, { ios: texts }]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    privacyManifests: PRIVACY_MANIFEST,
  },
  android: {
    package: APP_ID,
    // From Android 12, this disables cloud backup and leaves device-to-device transfer enabled.
    allowBackup: false,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: lightTheme.colors.accent,
    },
  },
  plugins: [
    'expo-iap',
    ['expo-localization', { supportedLocales: { ios: Object.keys(PERMISSION_TEXTS) } }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: lightTheme.colors.accent },
    ],
    [
      'expo-local-authentication',
      { faceIDPermission: PERMISSION_TEXTS.en.NSFaceIDUsageDescription },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 144,
        backgroundColor: lightTheme.colors.background,
        dark: { image: './assets/splash-icon.png', backgroundColor: darkTheme.colors.background },
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription: PERMISSION_TEXTS.en.NSHealthShareUsageDescription,
        NSHealthUpdateUsageDescription: PERMISSION_TEXTS.en.NSHealthUpdateUsageDescription,
        background: false,
      },
    ],
    [
      'react-native-google-mobile-ads',
      {
        iosAppId: ADMOB_IOS_APP_ID,
        androidAppId: ADMOB_ANDROID_APP_ID,
        delayAppMeasurementInit: true,
        // Google's own SKAdNetwork identifier.
        skAdNetworkItems: ['cstr6suwn9.skadnetwork'],
      },
    ],
  ],
  extra: { eas: { projectId: EAS_PROJECT_ID } },
};

export default withoutPushEntitlement(withAndroidAccentColor(withBuildEnvironmentCheck(config)));
