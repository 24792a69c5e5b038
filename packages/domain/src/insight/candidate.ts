import type { PatternStats } from './insight-stats';
import type { Statement } from './statement';

/** Most informative first. */
export const CANDIDATE_CATEGORIES = [
  'strong',
  'likely',
  'change',
  'early',
  'stability',
  'description',
] as const;

export interface Candidate {
  category: (typeof CANDIDATE_CATEGORIES)[number];
  /** Orders the candidates of one category, in score points. */
  magnitude: number;
  statement: Omit<Statement, 'stats'> & { stats: PatternStats };
  factorId?: string;
}

/** Returns whether `candidate` is about the insight's period, not the whole analysis range. */
export function isPeriodCandidate({ category }: Candidate): boolean {
  return category === 'change' || category === 'description';
}
