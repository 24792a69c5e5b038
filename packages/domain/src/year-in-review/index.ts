export { MIN_REVIEW_PERIOD_DAY_COUNT } from './quarter-growth';
export * from './year-in-review';
