import { screen } from '@testing-library/react-native';
import { PRO_SUBSCRIPTION } from '../../../test/fakes/fake-entitlement-store';
import { renderApp } from '../../../test/render-app';
import { flushUpdates, pressButton, resumeApp } from '../../../test/user-actions';
import type { AdStatus } from '../../services/ad-service';

function renderWithConsent(consentResult: AdStatus) {
  return renderApp({
    configureServices: ({ adService }) => {
      adService.consentResult = consentResult;
    },
  });
}

it('shows a labeled banner to a free user', async () => {
  await renderApp();

  expect(screen.getByText('Advertisement')).toBeOnTheScreen();
});

it('shows no label until an ad has loaded', async () => {
  await renderApp({
    configureServices: (services) => {
      services.AdBanner = () => <></>;
    },
  });

  expect(screen.queryByText('Advertisement')).not.toBeOnTheScreen();
});

it('does not start the ad SDK for a subscriber with no cached entitlement', async () => {
  const { adService } = await renderApp({
    configureServices: ({ entitlementStore }) => entitlementStore.setSubscription(PRO_SUBSCRIPTION),
  });

  expect(adService.isStarted).toBe(false);
});

it('does not start the ad SDK before the first response of the store', async () => {
  const { adService } = await renderApp({
    configureServices: ({ entitlementStore }) => {
      entitlementStore.isReachable = false;
    },
  });

  expect(adService.isStarted).toBe(false);
});

it('shows the banner after a downgrade', async () => {
  const { entitlementStore } = await renderApp({ isPaid: true });

  await flushUpdates(() => entitlementStore.setSubscription(null));

  expect(screen.getByText('Test ad')).toBeOnTheScreen();
});

it('mounts no banner without consent', async () => {
  await renderWithConsent({ canShowAds: false, hasPrivacyOptions: true });

  expect(screen.queryByText('Test ad')).not.toBeOnTheScreen();
});

it('requests consent again on return to the foreground', async () => {
  const app = await renderWithConsent({ canShowAds: false, hasPrivacyOptions: false });
  app.adService.consentResult = { canShowAds: true, hasPrivacyOptions: false };

  await resumeApp(app);

  expect(screen.getByText('Test ad')).toBeOnTheScreen();
});

describe('in Settings', () => {
  it('reopens the consent form', async () => {
    const { adService } = await renderWithConsent({ canShowAds: true, hasPrivacyOptions: true });

    await pressButton('Settings');
    await pressButton('Ad privacy choices');

    expect(adService.privacyOptionsShowCount).toBe(1);
  });

  it('hides the consent entry where it is not required', async () => {
    await renderWithConsent({ canShowAds: true, hasPrivacyOptions: false });

    await pressButton('Settings');

    expect(screen.queryByText('Ad privacy choices')).not.toBeOnTheScreen();
  });

  it('opens the Paywall from Remove ads', async () => {
    await renderApp();

    await pressButton('Settings');
    await pressButton(/Remove ads/);

    expect(screen.getByRole('heading', { name: 'Get more with Pro' })).toBeOnTheScreen();
  });
});
