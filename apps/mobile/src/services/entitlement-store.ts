import type { Subscription, SubscriptionPlan } from '@mood-habit-journal/domain';

/** A `pending` purchase awaits a payment or a parent's approval, and grants nothing until then. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'refused';

/** The App Store or Google Play. Offline, a request rejects or uses the on-device cache. */
export interface EntitlementStore {
  /** Returns the plans that this user can buy, in display order. */
  getPlans(): Promise<SubscriptionPlan[]>;
  /** Returns the active subscription, and finishes every completed transaction. */
  getSubscription(): Promise<Subscription | null>;
  /** Shows the store's purchase sheet, and resolves when it closes. */
  purchasePlan(plan: SubscriptionPlan): Promise<PurchaseOutcome>;
  /** Synchronizes the device with the store account. It can show a sign-in prompt. */
  restorePurchases(): Promise<void>;
  /** Opens the store's page for changing or cancelling the subscription to `productId`. */
  openSubscriptionPage(productId: string | null): Promise<void>;
  /** Calls `listener` when a purchase changes, such as a renewal or a completed payment. */
  subscribe(listener: () => void): () => void;
}
