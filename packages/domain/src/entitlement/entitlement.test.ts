import { describe, expect, it } from 'vitest';
import {
  applyStoreResponse,
  DEFAULT_ENTITLEMENT,
  hasPaidAccess,
  isConfirmedFreeTier,
} from './entitlement';

const expiresAt = Date.parse('2027-02-01T12:00:00Z');
const proEntitlement = { tier: 'pro', expiresAt, productId: 'monthly', lastChecked: 1 } as const;

describe('hasPaidAccess', () => {
  it.each([
    ['pro', '2027-02-01T11:59:59.999Z', true],
    ['pro', '2027-02-01T12:00:00.000Z', true],
    ['pro', '2027-02-04T11:59:59.999Z', true],
    ['pro', '2027-02-04T12:00:00.000Z', false],
    ['trial', '2027-02-04T11:59:59.999Z', true],
    ['trial', '2027-02-04T12:00:00.000Z', false],
    ['free', '2027-01-01T00:00:00.000Z', false],
  ] as const)('for tier %s expiring on February 1 at noon, at %s is %s', (tier, now, expected) => {
    expect(hasPaidAccess({ ...proEntitlement, tier }, new Date(now))).toBe(expected);
  });

  it('is false before the first response of the store', () => {
    expect(hasPaidAccess(DEFAULT_ENTITLEMENT, new Date(0))).toBe(false);
  });
});

describe('isConfirmedFreeTier', () => {
  it.each([
    ['free', 1, true],
    ['free', 0, false],
    ['trial', 1, false],
    ['pro', 1, false],
  ] as const)('for tier %s with lastChecked %d is %s', (tier, lastChecked, expected) => {
    expect(isConfirmedFreeTier({ ...DEFAULT_ENTITLEMENT, tier, lastChecked })).toBe(expected);
  });
});

describe('applyStoreResponse', () => {
  const now = new Date(5000);
  const subscription = { productId: 'yearly', expiresAt: 9000, isTrial: false };

  it.each([true, false])('caches an active subscription when isOnline is %s', (isOnline) => {
    const entitlement = applyStoreResponse(DEFAULT_ENTITLEMENT, { subscription, isOnline }, now);

    expect(entitlement).toEqual({
      tier: 'pro',
      expiresAt: 9000,
      productId: 'yearly',
      lastChecked: 5000,
    });
  });

  it.each([
    ['free', true, 'trial'],
    ['trial', true, 'trial'],
    ['trial', false, 'pro'],
    ['pro', true, 'pro'],
  ] as const)('maps cached tier %s with isTrial %s to tier %s', (tier, isTrial, expectedTier) => {
    const response = { subscription: { ...subscription, isTrial }, isOnline: true };

    expect(applyStoreResponse({ ...proEntitlement, tier }, response, now).tier).toBe(expectedTier);
  });

  it('ends the paid tier before its expiry when the store has no subscription', () => {
    const response = { subscription: null, isOnline: true };

    expect(applyStoreResponse(proEntitlement, response, now)).toEqual({
      tier: 'free',
      expiresAt: null,
      productId: null,
      lastChecked: 5000,
    });
  });

  it('keeps the paid tier when an offline store has no subscription', () => {
    const response = { subscription: null, isOnline: false };

    expect(applyStoreResponse(proEntitlement, response, now)).toEqual(proEntitlement);
  });

  it('updates lastChecked of the free tier while offline', () => {
    const response = { subscription: null, isOnline: false };

    expect(applyStoreResponse(DEFAULT_ENTITLEMENT, response, now).lastChecked).toBe(5000);
  });
});
