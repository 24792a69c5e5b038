export { MIN_REVIEW_PERIOD_DAY_COUNT, type QuarterGrowth } from './quarter-growth';
export * from './year-in-review';
