import {
  type AnalysisInput,
  analyzeFactors,
  calculateWeekdayMoods,
  type DailyRecord,
  type Factor,
  type FactorPattern,
  findFactor,
  findMostStableWeekday,
  roundToTenth,
} from '../analysis';
import type { Candidate } from './candidate';
import { NAME_PLACEHOLDER } from './insight-contract';
import type { Statement } from './statement';

/** Returns the same-day and next-day patterns that have a gap, except those of archived habits. */
export function listFactorCandidates(input: AnalysisInput, records: DailyRecord[]): Candidate[] {
  return analyzeFactors(records).flatMap((pattern) => {
    const factor = findFactor(input, pattern.factorId);
    if (!factor || pattern.moodGap === 0 || (factor.type === 'habit' && factor.habit.archived)) {
      return [];
    }
    return createFactorCandidate(pattern, factor);
  });
}

export function listStableWeekdayCandidates(records: DailyRecord[]): Candidate[] {
  const stableWeekday = findMostStableWeekday(calculateWeekdayMoods(records));
  if (!stableWeekday) {
    return [];
  }
  const { weekday, meanScore, dayCount } = stableWeekday;
  const statement: Candidate['statement'] = {
    topic: 'stable_weekday',
    stats: {
      candidate: 'stable_weekday',
      weekday,
      average: roundToTenth(meanScore),
      days_logged: dayCount,
    },
  };
  return [{ category: 'stability', magnitude: 0, statement }];
}

function createFactorCandidate(pattern: FactorPattern, factor: Factor): Candidate {
  const { factorId, lagDays, moodGap, evidenceLevel, withFactor, withoutFactor } = pattern;
  const candidate = lagDays === 0 ? 'factor' : 'next_day';
  const nameFields = getNameFields(factor);
  return {
    category: evidenceLevel,
    magnitude: Math.abs(moodGap),
    factorId,
    statement: {
      topic: `${candidate}:${evidenceLevel}:${factorId}`,
      stats: {
        candidate,
        factor_type: factor.type,
        ...(nameFields && { habit: NAME_PLACEHOLDER }),
        gap: moodGap,
        days_done: withFactor.dayCount,
        days_not: withoutFactor.dayCount,
        evidence: evidenceLevel,
      },
      ...nameFields,
    },
  };
}

function getNameFields(factor: Factor): Pick<Statement, 'name' | 'tagLabelKey'> | null {
  if (factor.type === 'habit') {
    return { name: factor.habit.name };
  }
  if (factor.type === 'tag') {
    const { customLabel, labelKey, key } = factor.tag;
    return labelKey && !customLabel ? { tagLabelKey: labelKey } : { name: customLabel ?? key };
  }
  return null;
}
