import type { Services } from '../services/services';
import { createSystemUiTracker } from '../services/system-ui-tracker';
import { createExpoDeviceAuthenticator } from './expo-device-authenticator';
import { createExpoDocumentService } from './expo-document-service';
import { createExpoHaptics } from './expo-haptics';
import { createExpoIdGenerator } from './expo-id-generator';
import { getDeviceLocaleTags } from './expo-locale-tags';
import { createExpoNetworkMonitor } from './expo-network-monitor';
import { createExpoReminderScheduler } from './expo-reminder-scheduler';
import { createExpoSystemUi } from './expo-system-ui';
import { createNativeAppLifecycle } from './native-app-lifecycle';
import { createNativeDialogs } from './native-dialogs';
import { createNativeLinkOpener } from './native-link-opener';
import { createNativePrivacyScreen } from './native-privacy-screen';
import { NativeTimePicker } from './native-time-picker';
import { createSystemClock } from './system-clock';

/** The services that need no configuration and no native module beyond the Expo SDK's. */
export type DeviceServices = Omit<
  Services,
  | 'AdBanner'
  | 'adService'
  | 'entitlementStore'
  | 'healthSource'
  | 'insightClient'
  | 'legalUrls'
  | 'openDatabase'
>;

export function createDeviceServices(): DeviceServices {
  return {
    appLifecycle: createNativeAppLifecycle(),
    clock: createSystemClock(),
    deviceAuthenticator: createExpoDeviceAuthenticator(),
    dialogs: createNativeDialogs(),
    documentService: createExpoDocumentService(),
    getLocaleTags: getDeviceLocaleTags,
    haptics: createExpoHaptics(),
    idGenerator: createExpoIdGenerator(),
    linkOpener: createNativeLinkOpener(),
    networkMonitor: createExpoNetworkMonitor(),
    privacyScreen: createNativePrivacyScreen(),
    reminderScheduler: createExpoReminderScheduler(),
    systemUi: createExpoSystemUi(),
    systemUiTracker: createSystemUiTracker(),
    TimePicker: NativeTimePicker,
  };
}
