import { MS_PER_DAY } from '../local-date';
import { MONTH_COUNT_BY_PERIOD, type PlanPeriod } from './subscription-plan';

export const TRIAL_DAY_COUNT = 7;

/** An active subscription, as the store reports it. `expiresAt` is in epoch milliseconds. */
export interface Subscription {
  productId: string;
  expiresAt: number;
  isTrial: boolean;
}

interface SubscriptionPurchase {
  productId: string;
  period: PlanPeriod;
  /** Epoch milliseconds of the first purchase. Renewals do not change it. */
  purchasedAt: number;
  hasTrial: boolean;
}

/** Derives the billing period that contains `now`, for a store that reports no expiry. */
export function deriveSubscription(purchase: SubscriptionPurchase, now: Date): Subscription {
  const { productId, period, purchasedAt, hasTrial } = purchase;
  const firstChargeAt = purchasedAt + (hasTrial ? TRIAL_DAY_COUNT * MS_PER_DAY : 0);
  if (hasTrial && now.getTime() < firstChargeAt) {
    return { productId, expiresAt: firstChargeAt, isTrial: true };
  }

  let monthCount = MONTH_COUNT_BY_PERIOD[period];
  while (addMonths(firstChargeAt, monthCount) <= now.getTime()) {
    monthCount += MONTH_COUNT_BY_PERIOD[period];
  }
  return { productId, expiresAt: addMonths(firstChargeAt, monthCount), isTrial: false };
}

/** Adds calendar months in UTC, and clamps the day to the length of the resulting month. */
function addMonths(timestamp: number, monthCount: number): number {
  const result = new Date(timestamp);
  const day = result.getUTCDate();
  result.setUTCMonth(result.getUTCMonth() + monthCount);
  if (result.getUTCDate() !== day) {
    result.setUTCDate(0);
  }
  return result.getTime();
}
