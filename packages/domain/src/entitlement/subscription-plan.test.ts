import { describe, expect, it } from 'vitest';
import { calculateSavingPercent, type PlanPeriod } from './subscription-plan';

function buildPlan(period: PlanPeriod, price: number) {
  return { productId: period, period, price, displayPrice: String(price), hasTrial: true };
}

describe('calculateSavingPercent', () => {
  it.each([
    [4.99, 29.99, 49],
    [4.99, 29.94, 50],
    [5, 48, 20],
    [5900, 39000, 44],
    [5, 59.4, 1],
    [5, 59.5, null],
    [5, 70, null],
    [0, 0, null],
  ])('for %d a month and %d a year is %s', (monthlyPrice, yearlyPrice, expectedPercent) => {
    const yearlyPlan = buildPlan('yearly', yearlyPrice);
    const plans = [yearlyPlan, buildPlan('monthly', monthlyPrice)];

    expect(calculateSavingPercent(yearlyPlan, plans)).toBe(expectedPercent);
  });

  it.each(['yearly', 'monthly'] as const)('is null when only the %s plan is offered', (period) => {
    const plan = buildPlan(period, 4.99);

    expect(calculateSavingPercent(plan, [plan])).toBeNull();
  });
});
