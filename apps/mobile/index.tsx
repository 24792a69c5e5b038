import { registerRootComponent } from 'expo';
import { App } from './src/app-root/app';
import { openDatabase } from './src/database/database';
import { createDeviceServices } from './src/platform/device-services';
import { createExpoIapEntitlementStore } from './src/platform/expo-iap-entitlement-store';
import { openExpoSqliteConnection } from './src/platform/expo-sqlite-connection';
import { createGoogleAdBanner } from './src/platform/google-mobile-ads-ad-banner';
import { createGoogleAdService } from './src/platform/google-mobile-ads-ad-service';
import { createHealthKitHealthSource } from './src/platform/healthkit-health-source';
import { createHttpInsightClient } from './src/platform/http-insight-client';
import { readPublicEnvironment } from './src/platform/public-environment';
import { reloadOnTimeZoneChange } from './src/platform/time-zone-reload';
import type { Services } from './src/services/services';

const environment = readPublicEnvironment();
const deviceServices = createDeviceServices();

const services: Services = {
  ...deviceServices,
  AdBanner: createGoogleAdBanner(environment.bannerUnitIds),
  adService: createGoogleAdService(),
  entitlementStore: createExpoIapEntitlementStore(environment.productIds, deviceServices.clock),
  healthSource: createHealthKitHealthSource(),
  insightClient: createHttpInsightClient(environment.insightUrl),
  legalUrls: environment.legalUrls,
  openDatabase: async () => openDatabase(openExpoSqliteConnection('journal.db')),
};

reloadOnTimeZoneChange(services);
registerRootComponent(() => <App services={services} />);
