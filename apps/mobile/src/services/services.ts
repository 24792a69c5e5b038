import type { ComponentType } from 'react';
import type { Database } from '../database/database';
import type { AdBannerProps, AdService } from './ad-service';
import type { AppLifecycle } from './app-lifecycle';
import type { Clock } from './clock';
import type { DeviceAuthenticator } from './device-authenticator';
import type { Dialogs } from './dialogs';
import type { DocumentService } from './document-service';
import type { EntitlementStore } from './entitlement-store';
import type { Haptics } from './haptics';
import type { HealthSource } from './health-source';
import type { IdGenerator } from './id-generator';
import type { InsightClient } from './insight-client';
import type { LegalUrls } from './legal-urls';
import type { LinkOpener } from './link-opener';
import type { NetworkMonitor } from './network-monitor';
import type { PrivacyScreen } from './privacy-screen';
import type { ReminderScheduler } from './reminder-scheduler';
import type { SystemUi } from './system-ui';
import type { SystemUiTracker } from './system-ui-tracker';
import type { TimePickerProps } from './time-picker';

/** Everything that `App` needs from the device, the stores and the network. */
export interface Services {
  AdBanner: ComponentType<AdBannerProps>;
  adService: AdService;
  appLifecycle: AppLifecycle;
  clock: Clock;
  deviceAuthenticator: DeviceAuthenticator;
  dialogs: Dialogs;
  documentService: DocumentService;
  entitlementStore: EntitlementStore;
  /** Returns the device's BCP 47 tags, most preferred first. */
  getLocaleTags: () => string[];
  haptics: Haptics;
  healthSource: HealthSource;
  idGenerator: IdGenerator;
  insightClient: InsightClient;
  legalUrls: LegalUrls;
  linkOpener: LinkOpener;
  networkMonitor: NetworkMonitor;
  /** Called again when the user retries after a rejection. */
  openDatabase: () => Promise<Database>;
  privacyScreen: PrivacyScreen;
  reminderScheduler: ReminderScheduler;
  systemUi: SystemUi;
  systemUiTracker: SystemUiTracker;
  TimePicker: ComponentType<TimePickerProps>;
}
