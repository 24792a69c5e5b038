import type { Subscription } from '@mood-habit-journal/domain';
import { screen } from '@testing-library/react-native';
import { createDeferred } from '../../../test/deferred';
import { PRO_SUBSCRIPTION } from '../../../test/fakes/fake-entitlement-store';
import { setReadOnly } from '../../../test/node-sqlite-connection';
import { renderTab } from '../../../test/render-app';
import { flushUpdates, pressButton, resumeApp } from '../../../test/user-actions';

const expiringSubscription = { ...PRO_SUBSCRIPTION, expiresAt: Date.parse('2027-01-10T12:00') };

function renderSettings(subscription: Subscription | null) {
  return renderTab('Settings', {
    configureServices: ({ entitlementStore }) => entitlementStore.setSubscription(subscription),
  });
}

describe('status', () => {
  it.each([
    ['Free plan', null],
    ['Free until Jan 10, 2027', { ...expiringSubscription, isTrial: true }],
    ['Pro is active', expiringSubscription],
  ])('is "%s" after the refresh at launch', async (expectedText, subscription) => {
    await renderSettings(subscription);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    [true, '2027-01-10T12:00', 'Free plan'],
    [false, '2027-01-13T11:59', 'Pro is active'],
    [false, '2027-01-13T12:00', 'Pro is paused'],
  ])(
    'after the expiry with isReachable %s, at %s is "%s"',
    async (isReachable, localTime, expectedText) => {
      const app = await renderSettings(expiringSubscription);
      app.entitlementStore.isReachable = isReachable;

      await resumeApp(app, localTime);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('keeps the grace period until the device is online again', async () => {
    const app = await renderSettings(expiringSubscription);
    await flushUpdates(() => app.networkMonitor.setOnline(false));
    await resumeApp(app, '2027-01-11T12:00');
    expect(screen.getByText('Pro is active')).toBeOnTheScreen();

    await flushUpdates(() => app.networkMonitor.setOnline(true));

    expect(screen.getByText('Free plan')).toBeOnTheScreen();
  });

  it('ignores a slow response that predates a purchase', async () => {
    const app = await renderSettings(null);
    const slowResponse = createDeferred<null>();
    jest.spyOn(app.entitlementStore, 'getSubscription').mockReturnValueOnce(slowResponse.promise);
    await resumeApp(app);
    await flushUpdates(() => app.entitlementStore.setSubscription(PRO_SUBSCRIPTION));

    await flushUpdates(() => slowResponse.resolve(null));

    expect(screen.getByText('Pro is active')).toBeOnTheScreen();
  });
});

describe('Restore purchases', () => {
  it.each([
    ['Your subscription was restored.', PRO_SUBSCRIPTION, 'Pro is active'],
    ['This store account has no active subscription.', null, 'Free plan'],
  ])('reports "%s"', async (expectedToast, restorableSubscription, expectedStatus) => {
    const { entitlementStore } = await renderSettings(null);
    entitlementStore.restorableSubscription = restorableSubscription;

    await pressButton('Restore purchases');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedToast);
    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });

  it('reports an unreachable store', async () => {
    const { entitlementStore } = await renderSettings(null);
    entitlementStore.isReachable = false;

    await pressButton('Restore purchases');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be restored/);
  });

  it('reports a failed write', async () => {
    const { connection, entitlementStore } = await renderSettings(null);
    entitlementStore.restorableSubscription = PRO_SUBSCRIPTION;
    setReadOnly(connection, true);

    await pressButton('Restore purchases');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be restored/);
  });
});

it("opens the store's page for the cached product", async () => {
  const { entitlementStore } = await renderSettings(PRO_SUBSCRIPTION);

  await pressButton('Manage subscription');

  expect(entitlementStore.openedProductIds).toEqual(['pro_yearly']);
});
