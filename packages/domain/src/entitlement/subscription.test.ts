import { describe, expect, it } from 'vitest';
import { deriveSubscription } from './subscription';

describe('deriveSubscription', () => {
  it.each([
    ['monthly', '2027-01-24T10:00:00.000Z', '2027-01-31T10:00Z', true],
    ['monthly', '2027-01-31T09:59:59.999Z', '2027-01-31T10:00Z', true],
    ['monthly', '2027-01-31T10:00:00.000Z', '2027-02-28T10:00Z', false],
    ['monthly', '2027-02-28T09:59:59.999Z', '2027-02-28T10:00Z', false],
    ['monthly', '2027-02-28T10:00:00.000Z', '2027-03-31T10:00Z', false],
    ['monthly', '2028-02-01T00:00:00.000Z', '2028-02-29T10:00Z', false],
    ['yearly', '2027-01-31T10:00:00.000Z', '2028-01-31T10:00Z', false],
    ['yearly', '2037-01-31T10:00:00.000Z', '2038-01-31T10:00Z', false],
  ] as const)(
    'for a %s trial from January 24, at %s expires at %s',
    (period, now, expiry, isTrial) => {
      const purchasedAt = Date.parse('2027-01-24T10:00Z');
      const purchase = { productId: 'pro', period, purchasedAt, hasTrial: true };

      const subscription = deriveSubscription(purchase, new Date(now));

      expect(subscription).toEqual({ productId: 'pro', expiresAt: Date.parse(expiry), isTrial });
    },
  );

  it.each([
    ['monthly', '2028-02-29T10:00Z', '2028-03-29T10:00Z'],
    ['monthly', '2028-02-01T00:00Z', '2028-03-29T10:00Z'],
    ['yearly', '2028-03-01T00:00Z', '2029-02-28T10:00Z'],
  ] as const)('for a %s charge on a leap day, at %s expires at %s', (period, now, expiry) => {
    const purchasedAt = Date.parse('2028-02-29T10:00Z');
    const purchase = { productId: 'pro', period, purchasedAt, hasTrial: false };

    const subscription = deriveSubscription(purchase, new Date(now));

    expect(subscription).toEqual({
      productId: 'pro',
      expiresAt: Date.parse(expiry),
      isTrial: false,
    });
  });
});
