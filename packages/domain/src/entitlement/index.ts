export * from './entitlement';
export * from './subscription';
export {
  calculateSavingPercent,
  PLAN_PERIODS,
  type PlanPeriod,
  type SubscriptionPlan,
} from './subscription-plan';
