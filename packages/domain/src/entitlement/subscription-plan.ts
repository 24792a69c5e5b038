/** In display order. */
export const PLAN_PERIODS = ['yearly', 'monthly'] as const;
export type PlanPeriod = (typeof PLAN_PERIODS)[number];

export const MONTH_COUNT_BY_PERIOD: Record<PlanPeriod, number> = { yearly: 12, monthly: 1 };

/** A product that the store offers to this user. */
export interface SubscriptionPlan {
  productId: string;
  period: PlanPeriod;
  /** The recurring price, formatted by the store. */
  displayPrice: string;
  /** The recurring price in units of the store's currency. */
  price: number;
  /** Whether this user is eligible for the free trial. */
  hasTrial: boolean;
}

/**
 * Returns how much less `plan` costs per month than the monthly plan among `plans`, in percent.
 * Rounds down, so the saving is never overstated. Returns null if it is under 1%.
 */
export function calculateSavingPercent(
  plan: SubscriptionPlan,
  plans: SubscriptionPlan[],
): number | null {
  const monthlyPlan = plans.find(({ period }) => period === 'monthly');
  if (!monthlyPlan) {
    return null;
  }
  const referenceMicros = toMicros(monthlyPlan.price) * MONTH_COUNT_BY_PERIOD[plan.period];
  const percent = Math.floor((100 * (referenceMicros - toMicros(plan.price))) / referenceMicros);
  return percent >= 1 ? percent : null;
}

/** Integer amounts keep an exact percentage from being floored to the one below it. */
function toMicros(price: number): number {
  return Math.round(price * 1_000_000);
}
