import { screen } from '@testing-library/react-native';
import { createDeferred } from '../../../test/deferred';
import { PRO_SUBSCRIPTION } from '../../../test/fakes/fake-entitlement-store';
import { setReadOnly } from '../../../test/node-sqlite-connection';
import { renderApp, type RenderAppOptions } from '../../../test/render-app';
import { flushUpdates, pressButton, pressControl, resumeApp } from '../../../test/user-actions';
import { fetchEntitlement } from '../../database/entitlement';
import type { PurchaseOutcome } from '../../services/entitlement-store';

const PAYWALL_TITLE = 'Get more with Pro';

async function openPaywall(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await pressButton('Settings');
  await pressButton('Upgrade to Pro');
  return app;
}

describe('plans', () => {
  it('selects the yearly plan with its saving by default', async () => {
    await openPaywall();

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
      /Yearly.*\$29\.99 per year.*Save 49%/,
    );
  });

  it.each([
    [true, '7 days free, then $4.99 per month.', 'Start free trial'],
    [false, '$4.99 per month, starting today.', 'Subscribe'],
  ])('with trial eligibility %s, offers "%s"', async (isEligible, expectedTerms, expectedLabel) => {
    await openPaywall({
      configureServices: ({ entitlementStore }) => {
        entitlementStore.isEligibleForTrial = isEligible;
      },
    });

    await pressControl('radio', /Monthly/);

    expect(screen.getByText(expectedTerms)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: expectedLabel })).toBeEnabled();
  });

  it('loads the plans on retry after the store was unreachable', async () => {
    const { entitlementStore } = await openPaywall({
      configureServices: (services) => {
        services.entitlementStore.isReachable = false;
      },
    });
    expect(screen.getByText('The store can’t be reached')).toBeOnTheScreen();

    entitlementStore.isReachable = true;
    await pressButton('Try again');

    expect(screen.getByText('$29.99 per year')).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  it('caches the trial of the selected plan', async () => {
    const { database } = await openPaywall();

    await pressControl('radio', /Monthly/);
    await pressButton('Start free trial');

    expect(await fetchEntitlement(database)).toEqual({
      tier: 'trial',
      productId: 'pro_monthly',
      expiresAt: Date.parse('2027-01-13T12:00'),
      lastChecked: Date.parse('2027-01-06T12:00'),
    });
  });

  it('closes the Paywall with a confirmation', async () => {
    await openPaywall();

    await pressButton('Start free trial');

    expect(screen.queryByText(PAYWALL_TITLE)).not.toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent('Welcome to Pro. Everything is unlocked.');
  });

  it.each([
    ['cancelled', /Purchase canceled/],
    ['refused', /didn’t go through/],
    ['pending', /awaiting payment or approval/],
  ] as const)('stays free with a toast when the outcome is %s', async (outcome, expectedToast) => {
    const { database, entitlementStore } = await openPaywall();
    entitlementStore.purchaseOutcome = outcome;

    await pressButton('Start free trial');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedToast);
    expect(await fetchEntitlement(database)).toMatchObject({ tier: 'free' });
  });

  it('shows a toast when the store becomes unreachable', async () => {
    const { entitlementStore } = await openPaywall();
    entitlementStore.isReachable = false;

    await pressButton('Start free trial');

    expect(screen.getByRole('alert')).toHaveTextContent(/didn’t go through/);
  });

  it('closes the Paywall when a pending purchase completes', async () => {
    const { entitlementStore } = await openPaywall();
    entitlementStore.purchaseOutcome = 'pending';
    await pressButton('Start free trial');

    await flushUpdates(() => entitlementStore.setSubscription(PRO_SUBSCRIPTION));

    expect(screen.getByText('Pro is active')).toBeOnTheScreen();
  });

  it('does not report a refusal when only the database write fails', async () => {
    const { connection } = await openPaywall();
    setReadOnly(connection, true);

    await pressButton('Start free trial');

    expect(screen.getByRole('alert')).toHaveTextContent(/Your purchase went through/);
  });

  it('completes a purchase during which the day rolls over', async () => {
    const app = await openPaywall({ localTime: '2027-01-06T23:59' });
    const outcome = createDeferred<PurchaseOutcome>();
    app.entitlementStore.purchaseOutcome = outcome.promise;
    await pressButton('Start free trial');

    await resumeApp(app, '2027-01-07T00:01');
    await flushUpdates(() => outcome.resolve('purchased'));

    expect(screen.getByText('Free until Jan 14, 2027')).toBeOnTheScreen();
  });
});

it('closes after a successful restore', async () => {
  const { entitlementStore } = await openPaywall();
  entitlementStore.restorableSubscription = PRO_SUBSCRIPTION;

  await pressButton('Restore purchases');

  expect(screen.queryByText(PAYWALL_TITLE)).not.toBeOnTheScreen();
});

it('closes on Close', async () => {
  await openPaywall();

  await pressButton('Close');

  expect(screen.queryByText(PAYWALL_TITLE)).not.toBeOnTheScreen();
});

it.each([
  ['Terms of use', 'https://example.com/terms'],
  ['Privacy policy', 'https://example.com/privacy'],
])('opens the link %s', async (name, expectedUrl) => {
  const { linkOpener } = await openPaywall();

  await pressControl('link', name);

  expect(linkOpener.openedUrls).toEqual([expectedUrl]);
});
