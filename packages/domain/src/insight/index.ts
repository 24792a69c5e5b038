export * from './coaching';
export * from './first-insight';
export * from './insight-contract';
export * from './insight-request';
export {
  type CoachingAction,
  type CoachingStats,
  type FactorStats,
  type PatternStats,
  type PromptStats,
  STATS_FACTOR_TYPES,
} from './insight-stats';
export * from './insight';
export * from './journal-prompt';
export { MIN_PERIOD_DAY_COUNT } from './period-summary';
export { getRankingInputRange } from './rank-candidates';
export * from './recent-insight';
export * from './retry-state';
export {
  type InsightContent,
  type InsightDraft,
  parseInsightContent,
  type Statement,
} from './statement';
export * from './support-card';
export * from './weekly-insight';
