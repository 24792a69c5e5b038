import type { Subscription } from '@mood-habit-journal/domain';
import { type Database, openDatabase } from '../src/database/database';
import { fetchEntitlement } from '../src/database/entitlement';
import type { SqliteConnection } from '../src/database/sqlite-connection';
import type { DeviceServices } from '../src/platform/device-services';
import { createHttpInsightClient } from '../src/platform/http-insight-client';
import type { Services } from '../src/services/services';
import { FakeAdBanner } from '../test/fakes/fake-ad-banner';
import { FakeAdService } from '../test/fakes/fake-ad-service';
import { FakeEntitlementStore } from '../test/fakes/fake-entitlement-store';
import { FakeInsightClient } from '../test/fakes/fake-insight-client';
import { createDemoHealthSource, seedDemoDatabase } from './demo-data';

/** What differs between Expo Go and the browser preview. */
export interface DevHost {
  deviceServices: DeviceServices;
  isDemo: boolean;
  openConnection(fileName: string): SqliteConnection | Promise<SqliteConnection>;
}

/** Adds stand-ins for the services that neither host has. */
export function createDevServices({ deviceServices, isDemo, openConnection }: DevHost): Services {
  const { clock } = deviceServices;
  const entitlementStore = new FakeEntitlementStore(clock);

  async function openDevDatabase(): Promise<Database> {
    const database = await openDatabase(await openConnection(isDemo ? 'demo.db' : 'dev.db'));
    if (isDemo) {
      await seedDemoDatabase(database, clock.getNow());
    }
    const subscription = await fetchCachedSubscription(database);
    entitlementStore.isEligibleForTrial = subscription === null;
    entitlementStore.setSubscription(subscription);
    return database;
  }

  const insightUrl = process.env.EXPO_PUBLIC_INSIGHT_URL;
  return {
    ...deviceServices,
    AdBanner: FakeAdBanner,
    adService: new FakeAdService(),
    entitlementStore,
    healthSource: createDemoHealthSource(clock.getNow()),
    insightClient: insightUrl ? createHttpInsightClient(insightUrl) : new FakeInsightClient(),
    legalUrls: { terms: 'https://example.com/terms', privacy: 'https://example.com/privacy' },
    openDatabase: openDevDatabase,
  };
}

/** Lets a purchase from the fake store survive a reload. */
async function fetchCachedSubscription(database: Database): Promise<Subscription | null> {
  const { productId, expiresAt, tier } = await fetchEntitlement(database);
  return productId && expiresAt ? { productId, expiresAt, isTrial: tier === 'trial' } : null;
}
