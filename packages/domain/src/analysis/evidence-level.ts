import type { MoodComparison } from './mood-gap';

/** Weakest first. */
export const EVIDENCE_LEVELS = ['early', 'likely', 'strong'] as const;
export type EvidenceLevel = (typeof EVIDENCE_LEVELS)[number];

const MIN_MOOD_GAP = 0.2;

const EVIDENCE_THRESHOLDS = [
  { level: 'strong', maxPValue: 0.0025, minDayCount: 42, minGroupDayCount: 10 },
  { level: 'likely', maxPValue: 0.025, minDayCount: 21, minGroupDayCount: 5 },
] as const;

/** `coefficient` is the fitted effect, and `correctedPValue` its p-value after Bonferroni. */
export function getEvidenceLevel(
  { withFactor, withoutFactor, moodGap }: MoodComparison,
  coefficient: number,
  correctedPValue: number,
): EvidenceLevel {
  if (moodGap * Math.sign(coefficient) < MIN_MOOD_GAP) {
    return 'early';
  }
  const threshold = EVIDENCE_THRESHOLDS.find(
    ({ maxPValue, minDayCount, minGroupDayCount }) =>
      correctedPValue <= maxPValue &&
      withFactor.dayCount + withoutFactor.dayCount >= minDayCount &&
      Math.min(withFactor.dayCount, withoutFactor.dayCount) >= minGroupDayCount,
  );
  return threshold?.level ?? 'early';
}

/** Returns false if `comparison` is 'early' at any coefficient and p-value. */
export function canReachEvidence(comparison: MoodComparison): boolean {
  return getEvidenceLevel(comparison, comparison.moodGap, 0) !== 'early';
}

/** A sort comparator that puts stronger evidence first. */
export function compareEvidence(
  a: { evidenceLevel: EvidenceLevel },
  b: { evidenceLevel: EvidenceLevel },
): number {
  return EVIDENCE_LEVELS.indexOf(b.evidenceLevel) - EVIDENCE_LEVELS.indexOf(a.evidenceLevel);
}
