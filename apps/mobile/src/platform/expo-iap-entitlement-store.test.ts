import { EventEmitter } from 'node:events';
import * as expoIap from 'expo-iap';
import { createExpoIapEntitlementStore } from './expo-iap-entitlement-store';

jest.mock('expo-iap');

const iap = jest.mocked(expoIap);
const storeEvents = new EventEmitter();
const clock = { getNow: () => new Date('2027-01-06T10:00Z') };
const store = createExpoIapEntitlementStore(
  { monthly: 'pro_monthly', yearly: 'pro_yearly' },
  clock,
);

const plan = {
  productId: 'pro_yearly',
  period: 'yearly',
  displayPrice: '$5',
  price: 5,
  hasTrial: false,
} as const;

function buildProduct(id: string) {
  return {
    id,
    type: 'subs',
    platform: 'ios',
    displayPrice: '$5',
    price: 5,
  } as expoIap.ProductSubscription;
}

function addStoreListener(eventName: string, listener: Parameters<EventEmitter['on']>[1]) {
  storeEvents.on(eventName, listener);
  return { remove: () => storeEvents.off(eventName, listener) };
}

function emitOnPurchaseRequest(eventName: 'purchase-updated' | 'purchase-error', payload: object) {
  iap.requestPurchase.mockImplementation(async () => {
    storeEvents.emit(eventName, payload);
    return [];
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  storeEvents.removeAllListeners();
  iap.initConnection.mockResolvedValue(true);
  iap.fetchProducts.mockResolvedValue([buildProduct('pro_yearly')]);
  iap.purchaseUpdatedListener.mockImplementation((listener) =>
    addStoreListener('purchase-updated', listener),
  );
  iap.purchaseErrorListener.mockImplementation((listener) =>
    addStoreListener('purchase-error', listener),
  );
});

describe('getPlans', () => {
  it('omits a product that the store does not list', async () => {
    expect(await store.getPlans()).toEqual([plan]);
  });

  it('returns the yearly plan first', async () => {
    iap.fetchProducts.mockResolvedValue([buildProduct('pro_monthly'), buildProduct('pro_yearly')]);

    expect(await store.getPlans()).toMatchObject([{ period: 'yearly' }, { period: 'monthly' }]);
  });
});

describe('purchasePlan', () => {
  it.each([
    ['purchase-updated', { purchaseState: 'purchased' }, 'purchased'],
    ['purchase-updated', { purchaseState: 'pending' }, 'pending'],
    ['purchase-error', { code: 'deferred-payment' }, 'pending'],
    ['purchase-error', { code: 'user-cancelled' }, 'cancelled'],
    ['purchase-error', { code: 'already-owned' }, 'purchased'],
    ['purchase-error', { code: 'billing-unavailable' }, 'refused'],
  ] as const)('maps the event %s with %j to %s', async (eventName, payload, expectedOutcome) => {
    emitOnPurchaseRequest(eventName, payload);

    expect(await store.purchasePlan(plan)).toBe(expectedOutcome);
  });

  it('maps a rejection that precedes its event', async () => {
    iap.requestPurchase.mockRejectedValue({ code: 'user-cancelled' });

    expect(await store.purchasePlan(plan)).toBe('cancelled');
  });

  it('requests the product as a subscription', async () => {
    emitOnPurchaseRequest('purchase-updated', { purchaseState: 'purchased' });

    await store.purchasePlan(plan);

    expect(iap.requestPurchase).toHaveBeenCalledWith({
      type: 'subs',
      request: { apple: { sku: 'pro_yearly' } },
    });
  });

  it('removes its listeners afterwards', async () => {
    emitOnPurchaseRequest('purchase-updated', { purchaseState: 'purchased' });

    await store.purchasePlan(plan);

    expect(storeEvents.eventNames()).toEqual([]);
  });
});

it('rejects getSubscription when the connection fails', async () => {
  iap.initConnection.mockResolvedValue(false);

  await expect(store.getSubscription()).rejects.toThrow('initConnection returned false');
});

it('notifies a subscriber of a purchase update', () => {
  const listener = jest.fn();
  store.subscribe(listener);

  storeEvents.emit('purchase-updated', { purchaseState: 'purchased' });

  expect(listener).toHaveBeenCalledTimes(1);
});
