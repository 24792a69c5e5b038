export * from './analyze-factors';
export * from './daily-record';
export { EVIDENCE_LEVELS, type EvidenceLevel } from './evidence-level';
export * from './factor';
export * from './heatmap';
export * from './mood-gap';
export * from './round-to-tenth';
export { type DatedScore, type ScoreSummary, summarizeScores } from './score-summary';
export * from './weekday-mood';
