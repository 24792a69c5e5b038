import type { DailyRecord, FactorPattern } from '../src/analysis';
import { fitLeastSquares } from '../src/analysis/least-squares';

const SIGNIFICANCE_LEVEL = 0.05;

/** The largest-gap rule: reports the same-day pattern with the largest gap, whatever its evidence. */
export function selectByLargestGap(patterns: FactorPattern[]): FactorPattern[] {
  const getGapSize = ({ withFactor, withoutFactor }: FactorPattern): number =>
    Math.abs(withFactor.meanScore - withoutFactor.meanScore);
  return patterns
    .filter(({ lagDays }) => lagDays === 0)
    .sort((a, b) => getGapSize(b) - getGapSize(a))
    .slice(0, 1);
}

/** Reports each same-day pattern that passes an uncorrected two-sample t-test. */
export function selectByTTest(patterns: FactorPattern[], records: DailyRecord[]): FactorPattern[] {
  return patterns.filter(
    ({ factorId, lagDays }) =>
      lagDays === 0 && calculateTTestPValue(records, factorId) < SIGNIFICANCE_LEVEL,
  );
}

// Student's two-sample t-test equals a regression on an intercept and a 0/1 column.
function calculateTTestPValue(records: DailyRecord[], factorId: string): number {
  const column: number[] = [];
  const scores: number[] = [];
  for (const { score, factors } of records) {
    if (score !== null) {
      column.push(factors[factorId] ? 1 : 0);
      scores.push(score);
    }
  }
  return fitLeastSquares([column, column.map(() => 1)], scores)?.[0]?.pValue ?? 1;
}
