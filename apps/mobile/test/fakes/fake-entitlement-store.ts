import {
  deriveSubscription,
  type Subscription,
  type SubscriptionPlan,
} from '@mood-habit-journal/domain';
import type { Clock } from '../../src/services/clock';
import type { EntitlementStore, PurchaseOutcome } from '../../src/services/entitlement-store';

const PRODUCTS = [
  { productId: 'pro_yearly', period: 'yearly', displayPrice: '$29.99', price: 29.99 },
  { productId: 'pro_monthly', period: 'monthly', displayPrice: '$4.99', price: 4.99 },
] as const;

export const PRO_SUBSCRIPTION: Subscription = {
  productId: 'pro_yearly',
  expiresAt: Date.parse('2200-01-01T00:00:00Z'),
  isTrial: false,
};

export class FakeEntitlementStore implements EntitlementStore {
  /** If false, every request rejects. */
  isReachable = true;
  isEligibleForTrial: boolean;
  /** The result of `purchasePlan`. A promise keeps the purchase in progress until it resolves. */
  purchaseOutcome: PurchaseOutcome | Promise<PurchaseOutcome> = 'purchased';
  /** A subscription of the store account that becomes active on `restorePurchases`. */
  restorableSubscription: Subscription | null = null;
  readonly openedProductIds: (string | null)[] = [];
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly clock: Clock,
    private subscription: Subscription | null = null,
  ) {
    this.isEligibleForTrial = subscription === null;
  }

  async getPlans(): Promise<SubscriptionPlan[]> {
    this.assertReachable();
    return PRODUCTS.map((product) => ({ ...product, hasTrial: this.isEligibleForTrial }));
  }

  /** Subscriptions do not renew: one is active until its `expiresAt`. */
  async getSubscription(): Promise<Subscription | null> {
    this.assertReachable();
    const { subscription } = this;
    return subscription && this.clock.getNow().getTime() < subscription.expiresAt
      ? subscription
      : null;
  }

  async purchasePlan(plan: SubscriptionPlan): Promise<PurchaseOutcome> {
    this.assertReachable();
    const outcome = await this.purchaseOutcome;
    if (outcome === 'purchased') {
      const now = this.clock.getNow();
      this.isEligibleForTrial = false;
      this.setSubscription(deriveSubscription({ ...plan, purchasedAt: now.getTime() }, now));
    }
    return outcome;
  }

  async restorePurchases(): Promise<void> {
    this.assertReachable();
    this.subscription = this.restorableSubscription ?? this.subscription;
  }

  async openSubscriptionPage(productId: string | null): Promise<void> {
    this.openedProductIds.push(productId);
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Replaces the subscription and emits a store event. */
  setSubscription(subscription: Subscription | null): void {
    this.subscription = subscription;
    this.listeners.forEach((listener) => listener());
  }

  private assertReachable(): void {
    if (!this.isReachable) {
      throw new Error('The store is unreachable');
    }
  }
}
