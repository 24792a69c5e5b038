import type { Subscription } from '@mood-habit-journal/domain';
import {
  type ActiveSubscription,
  finishTransaction,
  getActiveSubscriptions,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  isEligibleForIntroOfferIOS,
  type ProductSubscription,
  type Purchase,
} from 'expo-iap';
import type { ProductIds, StoreAdapter } from './expo-iap-store-adapter';

export function createStoreKitAdapter(productIds: ProductIds): StoreAdapter {
  return {
    async getPlanTerms(product) {
      const { displayPrice, price } = product;
      return price ? { displayPrice, price, hasTrial: await isEligibleForTrial(product) } : null;
    },

    preparePurchaseRequest: (product) => ({ apple: { sku: product.id } }),

    async getSubscription() {
      // getAvailablePurchases omits a subscription in Apple's billing grace period, and
      // getActiveSubscriptions omits the offer, so both are read.
      const [entitlements, purchases] = await Promise.all([
        getActiveSubscriptions(Object.values(productIds)),
        getAvailablePurchases(),
        Promise.allSettled([finishPendingTransactions()]),
      ]);
      const subscriptions = entitlements.map((entitlement) =>
        toSubscription(entitlement, purchases),
      );
      return subscriptions.sort((a, b) => b.expiresAt - a.expiresAt)[0] ?? null;
    },
  };
}

async function finishPendingTransactions(): Promise<void> {
  const purchases = await getPendingTransactionsIOS();
  await Promise.all(purchases.map((purchase) => finishTransaction({ purchase })));
}

/** StoreKit lists a product's introductory offer also for users who have already redeemed it. */
async function isEligibleForTrial(product: ProductSubscription): Promise<boolean> {
  if (product.platform !== 'ios' || !product.subscriptionGroupIdIOS) {
    return false;
  }
  const hasFreeWeek =
    product.introductoryPricePaymentModeIOS === 'free-trial' &&
    product.introductoryPriceSubscriptionPeriodIOS === 'week' &&
    product.introductoryPriceNumberOfPeriodsIOS === '1';
  return hasFreeWeek && isEligibleForIntroOfferIOS(product.subscriptionGroupIdIOS);
}

function toSubscription(entitlement: ActiveSubscription, purchases: Purchase[]): Subscription {
  const { productId, transactionId, expirationDateIOS, renewalInfoIOS } = entitlement;
  return {
    productId,
    expiresAt: Math.max(expirationDateIOS ?? 0, renewalInfoIOS?.gracePeriodExpirationDate ?? 0),
    isTrial: purchases.some(
      (purchase) => purchase.id === transactionId && isTrialPurchase(purchase),
    ),
  };
}

/** `offerIOS` is absent before iOS 17.2, where a trial is therefore reported as the paid tier. */
function isTrialPurchase(purchase: Purchase): boolean {
  return 'offerIOS' in purchase && purchase.offerIOS?.paymentMode === 'free-trial';
}
