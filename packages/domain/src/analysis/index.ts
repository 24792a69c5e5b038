export * from './analyze-factors';
export * from './daily-record';
export { EVIDENCE_LEVELS, type EvidenceLevel } from './evidence-level';
export * from './factor';
export * from './factor-summary';
export * from './heatmap';
export * from './mood-gap';
export * from './mood-overview';
export type { MoodTrend } from './mood-trend';
export * from './round-to-tenth';
export {
  calculateMean,
  type DatedScore,
  roundToScore,
  type ScoreSummary,
  summarizeScores,
} from './score-summary';
export * from './weekday-mood';
