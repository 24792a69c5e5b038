import type { PlanPeriod, Subscription, SubscriptionPlan } from '@mood-habit-journal/domain';
import type { ProductSubscription, RequestSubscriptionPropsByPlatforms } from 'expo-iap';

export type ProductIds = Record<PlanPeriod, string>;

type PlanTerms = Pick<SubscriptionPlan, 'displayPrice' | 'price' | 'hasTrial'>;

/** The part of expo-iap that differs between StoreKit and Play Billing. Requires a connection. */
export interface StoreAdapter {
  /** Returns null if this user cannot buy `product`. */
  getPlanTerms(product: ProductSubscription): Promise<PlanTerms | null>;
  preparePurchaseRequest(product: ProductSubscription): RequestSubscriptionPropsByPlatforms;
  /** Also finishes completed transactions. One that fails to finish is retried by the next call. */
  getSubscription(): Promise<Subscription | null>;
}
