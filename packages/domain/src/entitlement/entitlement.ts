import { MS_PER_DAY } from '../local-date';
import type { Subscription } from './subscription';

const GRACE_PERIOD_MS = 3 * MS_PER_DAY;

/** The cached response of the store. Timestamps are epoch milliseconds. */
export interface Entitlement {
  tier: 'free' | 'trial' | 'pro';
  expiresAt: number | null;
  productId: string | null;
  lastChecked: number;
}

export interface StoreResponse {
  subscription: Subscription | null;
  /** Whether the device had a network connection when the store responded. */
  isOnline: boolean;
}

export const DEFAULT_ENTITLEMENT: Entitlement = {
  tier: 'free',
  expiresAt: null,
  productId: null,
  lastChecked: 0,
};

/**
 * Returns whether paid features are unlocked at `now`. Every online response of the store replaces
 * `entitlement`, so the grace period takes effect only while the store is unreachable.
 */
export function hasPaidAccess({ tier, expiresAt }: Entitlement, now: Date): boolean {
  return tier !== 'free' && (expiresAt === null || now.getTime() < expiresAt + GRACE_PERIOD_MS);
}

/** Returns whether the store has reported no subscription. False until its first response. */
export function isConfirmedFreeTier({ tier, lastChecked }: Entitlement): boolean {
  return tier === 'free' && lastChecked !== DEFAULT_ENTITLEMENT.lastChecked;
}

/** Returns the entitlement that replaces `cached` after a response of the store at `now`. */
export function applyStoreResponse(
  cached: Entitlement,
  { subscription, isOnline }: StoreResponse,
  now: Date,
): Entitlement {
  const lastChecked = now.getTime();
  if (subscription === null) {
    // Offline, the stores respond from an on-device cache, which lacks the latest renewal.
    const isConclusive = isOnline || cached.tier === 'free';
    return isConclusive ? { ...DEFAULT_ENTITLEMENT, lastChecked } : cached;
  }
  // Play Billing's `isTrial` is derived from the purchase time, so a known charge overrides it.
  const tier = subscription.isTrial && cached.tier !== 'pro' ? 'trial' : 'pro';
  const { expiresAt, productId } = subscription;
  return { tier, expiresAt, productId, lastChecked };
}
