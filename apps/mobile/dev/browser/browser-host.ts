import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { createExpoIdGenerator } from '../../src/platform/expo-id-generator';
import { getDeviceLocaleTags } from '../../src/platform/expo-locale-tags';
import { createExpoNetworkMonitor } from '../../src/platform/expo-network-monitor';
import { createNativeAppLifecycle } from '../../src/platform/native-app-lifecycle';
import { createNativeLinkOpener } from '../../src/platform/native-link-opener';
import { createSystemClock } from '../../src/platform/system-clock';
import { createSystemUiTracker } from '../../src/services/system-ui-tracker';
import { FakeHaptics } from '../../test/fakes/fake-haptics';
import { FakePrivacyScreen } from '../../test/fakes/fake-privacy-screen';
import { FakeReminderScheduler } from '../../test/fakes/fake-reminder-scheduler';
import type { DevHost } from '../dev-services';
import { createBrowserDocumentService } from './browser-document-service';
import { openBrowserSqliteConnection } from './browser-sqlite-connection';
import { BrowserTimePicker } from './browser-time-picker';
import { simulateFontScale } from './simulate-font-scale';
import './preview.css';

export async function loadBrowserHost(): Promise<DevHost> {
  await LoadSkiaWeb({ locateFile: (fileName) => `/wasm/${fileName}` });
  const searchParams = new URLSearchParams(location.search);
  if (searchParams.has('fontScale')) {
    simulateFontScale(Number(searchParams.get('fontScale')));
  }
  return {
    isDemo: process.env.EXPO_PUBLIC_DEMO === 'true' || searchParams.has('demo'),
    openConnection: openBrowserSqliteConnection,
    deviceServices: {
      appLifecycle: createNativeAppLifecycle(),
      clock: createSystemClock(),
      deviceAuthenticator: {
        authenticate: async ({ message }) => (confirm(message) ? 'success' : 'failure'),
      },
      dialogs: {
        requestConfirmation: async ({ title, message }) => confirm(`${title}\n\n${message}`),
      },
      documentService: createBrowserDocumentService(),
      getLocaleTags: getDeviceLocaleTags,
      haptics: new FakeHaptics(),
      idGenerator: createExpoIdGenerator(),
      linkOpener: createNativeLinkOpener(),
      networkMonitor: createExpoNetworkMonitor(),
      privacyScreen: new FakePrivacyScreen(),
      reminderScheduler: new FakeReminderScheduler(),
      systemUi: {
        applyTheme(_preference, backgroundColor) {
          document.body.style.backgroundColor = backgroundColor;
        },
        hideSplashScreen: () => undefined,
      },
      systemUiTracker: createSystemUiTracker(),
      TimePicker: BrowserTimePicker,
    },
  };
}
