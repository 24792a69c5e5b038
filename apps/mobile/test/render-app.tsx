import type { Settings, UserRecords } from '@mood-habit-journal/domain';
import { configure, render } from '@testing-library/react-native';
import { App } from '../src/app-root/app';
import { entitlementTable } from '../src/database/models/entitlement-table';
import { updateSettings } from '../src/database/settings';
import { saveRecord } from '../src/database/write-records';
import type { Services } from '../src/services/services';
import { PRO_SUBSCRIPTION } from './fakes/fake-entitlement-store';
import { createFakeServices, type FakeServices } from './fakes/fake-services';
import { createTestDatabase } from './test-database';
import { flushUpdates, pressButton } from './user-actions';

configure({ asyncUtilTimeout: 5000 });
afterEach(() => jest.useRealTimers());

/** A Wednesday. */
export const TODAY = '2027-01-06';

export interface RenderAppOptions {
  records?: Partial<UserRecords>;
  /** Onboarding is done unless `onboardingDone` is false. */
  settings?: Partial<Settings>;
  /** An ISO date-time without an offset. Defaults to noon on `TODAY`. */
  localTime?: string;
  isPaid?: boolean;
  /** A database file, for tests that restart the app. */
  databasePath?: string;
  /** Changes or replaces fakes before the first render. */
  configureServices?: (services: FakeServices) => void;
}

/** Renders the whole app on real SQLite with fake services, and waits until it has loaded. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { localTime = `${TODAY}T12:00`, isPaid = false } = options;
  // Seeding many records needs real timers, also when a test renders a second time.
  jest.useRealTimers();
  const { database, connection } = await createTestDatabase(options.records, options.databasePath);
  await updateSettings(database, { onboardingDone: true, ...options.settings });
  if (isPaid) {
    await saveRecord(database, entitlementTable, {
      ...PRO_SUBSCRIPTION,
      tier: 'pro',
      lastChecked: 0,
    });
  }
  const services = createFakeServices(localTime, isPaid);
  options.configureServices?.(services);

  await renderWithServices({ ...services, openDatabase: async () => database });
  return { ...services, database, connection };
}

export async function renderWithServices(services: Services): Promise<void> {
  // Timers fire only inside act(): in `advanceTime`, `waitFor` and the `findBy` queries.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  render(<App services={services} />);
  await flushUpdates();
}

export async function renderTab(
  tabName: 'Habits' | 'Insights' | 'Settings',
  options?: RenderAppOptions,
) {
  const app = await renderApp(options);
  await pressButton(tabName);
  return app;
}
