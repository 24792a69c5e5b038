import { randomUUID } from 'node:crypto';
import type { Services } from '../../src/services/services';
import { createSystemUiTracker } from '../../src/services/system-ui-tracker';
import { FakeAdBanner } from './fake-ad-banner';
import { FakeAdService } from './fake-ad-service';
import { FakeAppLifecycle } from './fake-app-lifecycle';
import { FakeClock } from './fake-clock';
import { FakeDeviceAuthenticator } from './fake-device-authenticator';
import { FakeDialogs } from './fake-dialogs';
import { FakeDocumentService } from './fake-document-service';
import { FakeEntitlementStore, PRO_SUBSCRIPTION } from './fake-entitlement-store';
import { FakeHaptics } from './fake-haptics';
import { FakeHealthSource } from './fake-health-source';
import { FakeInsightClient } from './fake-insight-client';
import { FakeLinkOpener } from './fake-link-opener';
import { FakeNetworkMonitor } from './fake-network-monitor';
import { FakePrivacyScreen } from './fake-privacy-screen';
import { FakeReminderScheduler } from './fake-reminder-scheduler';
import { FakeTimePicker } from './fake-time-picker';

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices(localTime: string, isPaid: boolean) {
  const clock = new FakeClock(localTime);
  return {
    AdBanner: FakeAdBanner,
    adService: new FakeAdService(),
    appLifecycle: new FakeAppLifecycle(),
    clock,
    deviceAuthenticator: new FakeDeviceAuthenticator(),
    dialogs: new FakeDialogs(),
    documentService: new FakeDocumentService(),
    entitlementStore: new FakeEntitlementStore(clock, isPaid ? PRO_SUBSCRIPTION : null),
    getLocaleTags: () => ['en-US'],
    haptics: new FakeHaptics(),
    healthSource: new FakeHealthSource(),
    idGenerator: { generateId: randomUUID },
    insightClient: new FakeInsightClient(),
    legalUrls: { terms: 'https://example.com/terms', privacy: 'https://example.com/privacy' },
    linkOpener: new FakeLinkOpener(),
    networkMonitor: new FakeNetworkMonitor(),
    privacyScreen: new FakePrivacyScreen(),
    reminderScheduler: new FakeReminderScheduler(),
    systemUi: { applyTheme: jest.fn(), hideSplashScreen: jest.fn() },
    systemUiTracker: createSystemUiTracker(),
    TimePicker: FakeTimePicker,
  } satisfies Omit<Services, 'openDatabase'>;
}
