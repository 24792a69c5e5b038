import { MS_PER_DAY } from '../local-date';

const GRACE_PERIOD_MS = 3 * MS_PER_DAY;

/** The cached answer of the store. Timestamps are epoch milliseconds. */
export interface Entitlement {
  tier: 'free' | 'trial' | 'pro';
  expiresAt: number | null;
  productId: string | null;
  lastChecked: number;
}

export const DEFAULT_ENTITLEMENT: Entitlement = {
  tier: 'free',
  expiresAt: null,
  productId: null,
  lastChecked: 0,
};

/**
 * Returns whether paid features are unlocked at `now`. Every answer of the store replaces
 * `entitlement`, so the grace period takes effect only while the store is unreachable.
 */
export function hasPaidAccess({ tier, expiresAt }: Entitlement, now: Date): boolean {
  return tier !== 'free' && (expiresAt === null || now.getTime() < expiresAt + GRACE_PERIOD_MS);
}
