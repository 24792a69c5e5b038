import { deriveSubscription, PLAN_PERIODS } from '@mood-habit-journal/domain';
import {
  finishTransaction,
  getAvailablePurchases,
  type PricingPhaseAndroid,
  type ProductSubscription,
  type PurchaseAndroid,
  type SubscriptionOffer,
} from 'expo-iap';
import type { Clock } from '../services/clock';
import type { ProductIds, StoreAdapter } from './expo-iap-store-adapter';

const MICROS_PER_UNIT = 1_000_000;
const ISO_8601_WEEK_DURATIONS = ['P1W', 'P7D'];

export function createPlayBillingAdapter(productIds: ProductIds, clock: Clock): StoreAdapter {
  // A purchase does not name its offer. A trial is assumed unless this process requested none.
  let hasTrial = true;

  return {
    async getPlanTerms(product) {
      const offer = selectOffer(product);
      const recurringPhase = offer && getPricingPhases(offer).at(-1);
      if (!recurringPhase) {
        return null;
      }
      return {
        displayPrice: recurringPhase.formattedPrice,
        price: Number(recurringPhase.priceAmountMicros) / MICROS_PER_UNIT,
        hasTrial: isTrialOffer(offer),
      };
    },

    preparePurchaseRequest(product) {
      const offer = selectOffer(product);
      if (!offer?.offerTokenAndroid) {
        throw new Error(`Product ${product.id} has no offer token`);
      }
      hasTrial = isTrialOffer(offer);
      const subscriptionOffers = [{ sku: product.id, offerToken: offer.offerTokenAndroid }];
      return { google: { skus: [product.id], subscriptionOffers } };
    },

    async getSubscription() {
      const purchases: PurchaseAndroid[] = await getAvailablePurchases();
      const completedPurchases = purchases.filter(
        ({ purchaseState }) => purchaseState === 'purchased',
      );
      // Google refunds a purchase that is not acknowledged within three days.
      await Promise.allSettled(
        completedPurchases
          .filter((purchase) => !purchase.isAcknowledgedAndroid)
          .map((purchase) => finishTransaction({ purchase })),
      );

      for (const { productId, transactionDate, isSuspendedAndroid } of completedPurchases) {
        const period = PLAN_PERIODS.find((candidate) => productIds[candidate] === productId);
        if (period && !isSuspendedAndroid) {
          const purchase = { productId, period, purchasedAt: transactionDate, hasTrial };
          return deriveSubscription(purchase, clock.getNow());
        }
      }
      return null;
    },
  };
}

/** Returns the trial offer, which Play lists only for eligible users, or else the base plan. */
function selectOffer(product: ProductSubscription): SubscriptionOffer | undefined {
  const offers = product.subscriptionOffers ?? [];
  return offers.find(isTrialOffer) ?? offers.find((offer) => getPricingPhases(offer).length === 1);
}

/** Matches only what the Paywall describes: one free week, then the recurring price. */
function isTrialOffer(offer: SubscriptionOffer): boolean {
  const [firstPhase, ...laterPhases] = getPricingPhases(offer);
  return (
    firstPhase?.priceAmountMicros === '0' &&
    ISO_8601_WEEK_DURATIONS.includes(firstPhase.billingPeriod) &&
    laterPhases.length === 1
  );
}

function getPricingPhases(offer: SubscriptionOffer): PricingPhaseAndroid[] {
  return offer.pricingPhasesAndroid?.pricingPhaseList ?? [];
}
