import * as expoIap from 'expo-iap';
import { createPlayBillingAdapter } from './expo-iap-play-billing-adapter';

jest.mock('expo-iap');

const iap = jest.mocked(expoIap);

const recurringPhase = {
  billingPeriod: 'P1M',
  priceAmountMicros: '4990000',
  formattedPrice: '4,99 €',
};
const freePhase = { billingPeriod: 'P1W', priceAmountMicros: '0', formattedPrice: 'Kostenlos' };
const discountPhase = { ...recurringPhase, priceAmountMicros: '990000', formattedPrice: '0,99 €' };

const PHASES_BY_OFFER_TOKEN = {
  basePlan: [recurringPhase],
  weekTrial: [freePhase, recurringPhase],
  sevenDayTrial: [{ ...freePhase, billingPeriod: 'P7D' }, recurringPhase],
  threeDayTrial: [{ ...freePhase, billingPeriod: 'P3D' }, recurringPhase],
  discount: [discountPhase, recurringPhase],
};

const purchase = {
  productId: 'pro_monthly',
  purchaseState: 'purchased',
  transactionDate: Date.parse('2027-01-05T10:00Z'),
  isAcknowledgedAndroid: false,
} as expoIap.PurchaseAndroid;

function buildProduct(offerTokens: readonly (keyof typeof PHASES_BY_OFFER_TOKEN)[]) {
  const subscriptionOffers = offerTokens.map((token) => ({
    offerTokenAndroid: token,
    pricingPhasesAndroid: { pricingPhaseList: PHASES_BY_OFFER_TOKEN[token] },
  }));
  return { id: 'pro_monthly', subscriptionOffers } as expoIap.ProductSubscriptionAndroid;
}

function createAdapter() {
  const clock = { getNow: () => new Date('2027-01-06T10:00Z') };
  return createPlayBillingAdapter({ monthly: 'pro_monthly', yearly: 'pro_yearly' }, clock);
}

beforeEach(() => {
  jest.clearAllMocks();
  iap.getAvailablePurchases.mockResolvedValue([purchase]);
});

describe.each([
  [['basePlan', 'weekTrial'], 'weekTrial', true],
  [['basePlan', 'sevenDayTrial'], 'sevenDayTrial', true],
  [['threeDayTrial', 'basePlan'], 'basePlan', false],
  [['discount', 'basePlan'], 'basePlan', false],
] as const)('with the offers %j', (offerTokens, offerToken, hasTrial) => {
  const product = buildProduct(offerTokens);

  it(`returns the recurring price with hasTrial ${hasTrial}`, async () => {
    expect(await createAdapter().getPlanTerms(product)).toEqual({
      displayPrice: '4,99 €',
      price: 4.99,
      hasTrial,
    });
  });

  it(`requests ${offerToken}`, () => {
    expect(createAdapter().preparePurchaseRequest(product)).toEqual({
      google: { skus: ['pro_monthly'], subscriptionOffers: [{ sku: 'pro_monthly', offerToken }] },
    });
  });
});

it('returns no plan terms for a product with no offers', async () => {
  expect(await createAdapter().getPlanTerms(buildProduct([]))).toBeNull();
});

describe('getSubscription', () => {
  it('derives the trial from the purchase time', async () => {
    expect(await createAdapter().getSubscription()).toEqual({
      productId: 'pro_monthly',
      expiresAt: Date.parse('2027-01-12T10:00Z'),
      isTrial: true,
    });
  });

  it('derives no trial after a request for the base plan', async () => {
    const adapter = createAdapter();

    adapter.preparePurchaseRequest(buildProduct(['basePlan']));

    expect(await adapter.getSubscription()).toMatchObject({ isTrial: false });
  });

  it.each([
    { purchaseState: 'pending' },
    { purchaseState: 'unknown' },
    { isSuspendedAndroid: true },
    { productId: 'other_product' },
  ] as const)('returns null for a purchase with %j', async (overrides) => {
    iap.getAvailablePurchases.mockResolvedValue([{ ...purchase, ...overrides }]);

    expect(await createAdapter().getSubscription()).toBeNull();
  });

  it.each([
    [{ isAcknowledgedAndroid: false }, 1],
    [{ isAcknowledgedAndroid: true }, 0],
    [{ purchaseState: 'pending' }, 0],
  ] as const)('acknowledges a purchase with %j %d times', async (overrides, expectedCallCount) => {
    iap.getAvailablePurchases.mockResolvedValue([{ ...purchase, ...overrides }]);

    await createAdapter().getSubscription();

    expect(iap.finishTransaction).toHaveBeenCalledTimes(expectedCallCount);
  });

  it('returns the subscription when the acknowledgement fails', async () => {
    iap.finishTransaction.mockRejectedValueOnce(new Error('network-error'));

    expect(await createAdapter().getSubscription()).toMatchObject({ productId: 'pro_monthly' });
  });
});
