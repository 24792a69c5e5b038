import * as expoIap from 'expo-iap';
import { createStoreKitAdapter } from './expo-iap-store-kit-adapter';

jest.mock('expo-iap');

const iap = jest.mocked(expoIap);
const adapter = createStoreKitAdapter({ monthly: 'pro_monthly', yearly: 'pro_yearly' });

const product = {
  platform: 'ios',
  id: 'pro_yearly',
  displayPrice: '29,99 €',
  price: 29.99,
  subscriptionGroupIdIOS: 'group-1',
  introductoryPricePaymentModeIOS: 'free-trial',
  introductoryPriceSubscriptionPeriodIOS: 'week',
  introductoryPriceNumberOfPeriodsIOS: '1',
} as expoIap.ProductSubscriptionIOS;

const entitlement: expoIap.ActiveSubscription = {
  productId: 'pro_yearly',
  transactionId: '1001',
  transactionDate: 1000,
  expirationDateIOS: 2000,
  isActive: true,
};

const trialPurchase = {
  id: '1001',
  offerIOS: { paymentMode: 'free-trial' },
} as expoIap.PurchaseIOS;

beforeEach(() => {
  jest.clearAllMocks();
  iap.isEligibleForIntroOfferIOS.mockResolvedValue(true);
  iap.getActiveSubscriptions.mockResolvedValue([entitlement]);
  iap.getAvailablePurchases.mockResolvedValue([]);
  iap.getPendingTransactionsIOS.mockResolvedValue([]);
});

describe('getPlanTerms', () => {
  it.each([true, false])('sets hasTrial to the eligibility, %s', async (hasTrial) => {
    iap.isEligibleForIntroOfferIOS.mockResolvedValue(hasTrial);

    expect(await adapter.getPlanTerms(product)).toEqual({
      displayPrice: '29,99 €',
      price: 29.99,
      hasTrial,
    });
  });

  it.each([
    { introductoryPricePaymentModeIOS: 'pay-up-front' },
    { introductoryPriceSubscriptionPeriodIOS: 'month' },
    { introductoryPriceNumberOfPeriodsIOS: '2' },
  ] as const)('has no 7-day trial for an offer with %j', async (offer) => {
    expect(await adapter.getPlanTerms({ ...product, ...offer })).toMatchObject({ hasTrial: false });
  });
});

describe('getSubscription', () => {
  it('returns null with no entitlement', async () => {
    iap.getActiveSubscriptions.mockResolvedValue([]);

    expect(await adapter.getSubscription()).toBeNull();
  });

  it('returns the entitlement that expires last', async () => {
    const earlierEntitlement = {
      ...entitlement,
      productId: 'pro_monthly',
      expirationDateIOS: 1500,
    };
    iap.getActiveSubscriptions.mockResolvedValue([earlierEntitlement, entitlement]);

    expect(await adapter.getSubscription()).toEqual({
      productId: 'pro_yearly',
      expiresAt: 2000,
      isTrial: false,
    });
  });

  it('reads the trial from the offer of the same transaction', async () => {
    iap.getAvailablePurchases.mockResolvedValue([trialPurchase]);

    expect(await adapter.getSubscription()).toMatchObject({ isTrial: true });
  });

  it('extends the expiry to the end of the billing grace period', async () => {
    const renewalInfoIOS = { willAutoRenew: true, gracePeriodExpirationDate: 3000 };
    iap.getActiveSubscriptions.mockResolvedValue([
      { ...entitlement, isActive: false, renewalInfoIOS },
    ]);

    expect(await adapter.getSubscription()).toMatchObject({ expiresAt: 3000 });
  });

  it('finishes a transaction that completed while the app was closed', async () => {
    iap.getPendingTransactionsIOS.mockResolvedValue([trialPurchase]);

    await adapter.getSubscription();

    expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase: trialPurchase });
  });

  it('returns the subscription when finishing fails', async () => {
    iap.getPendingTransactionsIOS.mockRejectedValue(new Error('transaction-validation-failed'));

    expect(await adapter.getSubscription()).toMatchObject({ productId: 'pro_yearly' });
  });
});
