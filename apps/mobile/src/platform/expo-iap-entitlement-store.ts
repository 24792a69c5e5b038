import { PLAN_PERIODS, type SubscriptionPlan } from '@mood-habit-journal/domain';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  initConnection,
  type ProductSubscription,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type RequestSubscriptionPropsByPlatforms,
  restorePurchases,
} from 'expo-iap';
import { Platform } from 'react-native';
import type { Clock } from '../services/clock';
import type { EntitlementStore, PurchaseOutcome } from '../services/entitlement-store';
import { createPlayBillingAdapter } from './expo-iap-play-billing-adapter';
import type { ProductIds } from './expo-iap-store-adapter';
import { createStoreKitAdapter } from './expo-iap-store-kit-adapter';

export function createExpoIapEntitlementStore(
  productIds: ProductIds,
  clock: Clock,
): EntitlementStore {
  const adapter =
    Platform.OS === 'ios'
      ? createStoreKitAdapter(productIds)
      : createPlayBillingAdapter(productIds, clock);

  return {
    async getPlans() {
      const products = await fetchSubscriptionProducts(Object.values(productIds));
      const plans: SubscriptionPlan[] = [];
      for (const period of PLAN_PERIODS) {
        const product = products.find(({ id }) => id === productIds[period]);
        const terms = product && (await adapter.getPlanTerms(product));
        if (terms) {
          plans.push({ productId: product.id, period, ...terms });
        }
      }
      return plans;
    },

    async getSubscription() {
      await ensureConnection();
      return adapter.getSubscription();
    },

    async purchasePlan({ productId }) {
      const [product] = await fetchSubscriptionProducts([productId]);
      return product ? runPurchaseFlow(adapter.preparePurchaseRequest(product)) : 'refused';
    },

    async restorePurchases() {
      await ensureConnection();
      await restorePurchases();
    },

    openSubscriptionPage: (productId) => deepLinkToSubscriptions({ skuAndroid: productId }),

    subscribe(listener) {
      const subscription = purchaseUpdatedListener(() => listener());
      return () => subscription.remove();
    },
  };
}

/** `initConnection` returns at once while connected, and reconnects after Play disconnects. */
async function ensureConnection(): Promise<void> {
  if (!(await initConnection())) {
    throw new Error('initConnection returned false: purchases are unavailable on this device');
  }
}

async function fetchSubscriptionProducts(skus: string[]): Promise<ProductSubscription[]> {
  await ensureConnection();
  const products = (await fetchProducts({ skus, type: 'subs' })) ?? [];
  return products.filter((product) => product.type === 'subs');
}

async function runPurchaseFlow(
  request: RequestSubscriptionPropsByPlatforms,
): Promise<PurchaseOutcome> {
  const listeners: { remove(): void }[] = [];
  const outcome = await new Promise<PurchaseOutcome>((resolve) => {
    const handlePurchase = ({ purchaseState }: Purchase): void =>
      resolve(purchaseState === 'purchased' ? 'purchased' : 'pending');
    const handleError = ({ code }: { code?: ErrorCode }): void => resolve(toPurchaseOutcome(code));

    listeners.push(
      // Without this option, buying a subscription that is already active emits no event on iOS.
      purchaseUpdatedListener(handlePurchase, { dedupeTransactionIOS: false }),
      purchaseErrorListener(handleError),
    );
    requestPurchase({ type: 'subs', request }).catch(handleError);
  });
  listeners.forEach((listener) => listener.remove());
  return outcome;
}

function toPurchaseOutcome(code: ErrorCode | undefined): PurchaseOutcome {
  switch (code) {
    case ErrorCode.UserCancelled:
      return 'cancelled';
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      return 'pending';
    case ErrorCode.AlreadyOwned:
      return 'purchased';
    default:
      return 'refused';
  }
}
