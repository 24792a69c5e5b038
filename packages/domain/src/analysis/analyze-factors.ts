import { getWeekday, toEpochDay } from '../local-date';
import type { DailyRecord } from './daily-record';
import type { Series } from './drift-removal';
import {
  canReachEvidence,
  compareEvidence,
  type EvidenceLevel,
  getEvidenceLevel,
} from './evidence-level';
import { compareScores, type MoodComparison } from './mood-gap';
import { buildMoodModel, estimateEffects, type MoodModel, type Observation } from './mood-model';

const LAGS = [0, 1] as const;
type LagDays = (typeof LAGS)[number];

export interface FactorPattern extends MoodComparison {
  factorId: string;
  /** 0 compares the mood on the factor's day, and 1 the mood on the day after. */
  lagDays: LagDays;
  evidenceLevel: EvidenceLevel;
}

interface LoggedDay extends Observation {
  factorsByLag: Record<LagDays, DailyRecord['factors']>;
}

interface FactorTest extends Pick<FactorPattern, 'factorId' | 'lagDays'> {
  comparison: MoodComparison;
  coefficient: number;
  pValue: number;
}

/**
 * Returns the same-day pattern of every factor that has a mood gap, and each next-day pattern that
 * is at least `likely`, ordered by evidence level and then by the size of the gap.
 * `dailyRecords` may be in any order and may omit dates. docs/insights.md describes the method.
 */
export function analyzeFactors(dailyRecords: DailyRecord[]): FactorPattern[] {
  const days = listLoggedDays(dailyRecords);
  const model = buildMoodModel(days);
  const tests = listFactorIds(dailyRecords).flatMap((id) => testFactor(model, days, id));

  return tests
    .map(({ factorId, lagDays, comparison, coefficient, pValue }) => ({
      factorId,
      lagDays,
      ...comparison,
      evidenceLevel: getEvidenceLevel(comparison, coefficient, pValue * tests.length),
    }))
    .filter(({ lagDays, evidenceLevel }) => lagDays === 0 || evidenceLevel !== 'early')
    .sort(comparePatterns);
}

function listLoggedDays(records: DailyRecord[]): LoggedDay[] {
  const recordsByEpochDay = new Map(records.map((record) => [toEpochDay(record.date), record]));
  const days: LoggedDay[] = [];
  for (const [epochDay, { date, score, factors }] of recordsByEpochDay) {
    if (score !== null) {
      const factorsByLag = { 0: factors, 1: recordsByEpochDay.get(epochDay - 1)?.factors ?? {} };
      days.push({ epochDay, weekday: getWeekday(date), score, factorsByLag });
    }
  }
  return days.sort((a, b) => a.epochDay - b.epochDay);
}

function listFactorIds(records: DailyRecord[]): string[] {
  return Object.keys(Object.assign({}, ...records.map(({ factors }) => factors))).sort();
}

function testFactor(model: MoodModel, days: LoggedDay[], factorId: string): FactorTest[] {
  const samples = LAGS.map((lagDays) => sampleFactor(days, factorId, lagDays));
  // The regression is most of the cost, and most factors have too small a gap to need it.
  const needsFit = samples.some(({ comparison }) => comparison && canReachEvidence(comparison));
  const factorSeries = samples.map(({ series }) => series);
  const estimates = needsFit ? estimateEffects(model, factorSeries) : [];
  return LAGS.flatMap((lagDays) => {
    const comparison = samples[lagDays]?.comparison;
    const { coefficient, pValue } = estimates[lagDays] ?? { coefficient: 0, pValue: 1 };
    return comparison ? [{ factorId, lagDays, comparison, coefficient, pValue }] : [];
  });
}

function sampleFactor(
  days: LoggedDay[],
  factorId: string,
  lagDays: LagDays,
): { series: Series; comparison: MoodComparison | null } {
  const withScores: number[] = [];
  const withoutScores: number[] = [];
  const series: Series = [];
  for (const { score, factorsByLag } of days) {
    const value = factorsByLag[lagDays][factorId];
    if (value === true) {
      withScores.push(score);
      series.push(1);
    } else if (value === false) {
      withoutScores.push(score);
      series.push(0);
    } else {
      series.push(null);
    }
  }
  return { series, comparison: compareScores(withScores, withoutScores) };
}

function comparePatterns(a: FactorPattern, b: FactorPattern): number {
  return compareEvidence(a, b) || Math.abs(b.moodGap) - Math.abs(a.moodGap);
}
