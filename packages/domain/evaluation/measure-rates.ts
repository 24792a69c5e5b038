import { analyzeFactors, type DailyRecord, DAYS_PER_WEEK, type FactorPattern } from '../src';
import { selectByLargestGap, selectByTTest } from './baselines';
import type { Scenario } from './scenarios';
import { FIRST_FACTOR_ID, simulateUsers, type SimulationOptions } from './simulator';

export const METHODS = ['likely', 'strong', 'tTest', 'largestGap'] as const;
export type Method = (typeof METHODS)[number];

type PatternSelector = (patterns: FactorPattern[], records: DailyRecord[]) => FactorPattern[];

const SELECTORS: Record<Method, PatternSelector> = {
  likely: (patterns) => patterns.filter(({ evidenceLevel }) => evidenceLevel !== 'early'),
  strong: (patterns) => patterns.filter(({ evidenceLevel }) => evidenceLevel === 'strong'),
  tTest: selectByTTest,
  largestGap: selectByLargestGap,
};

export interface Experiment extends SimulationOptions {
  /** Analyzes each diary after every week, instead of once at its end. */
  isAnalyzedWeekly?: boolean;
}

/** Shares of users, from 0 to 1. `likely` includes `strong`. */
export type Rates = Record<Method, number>;

/**
 * Returns the share of users to whom each method reports the scenario's effect, or any pattern at
 * all if the scenario has no effect.
 */
export function measureRates(experiment: Experiment, userCount: number, seed: number): Rates {
  const reportingMethods: Method[] = [];
  for (const records of simulateUsers(experiment, userCount, seed)) {
    const diaries = experiment.isAnalyzedWeekly ? listWeeklyPrefixes(records) : [records];
    const methods = diaries.flatMap((diary) => listReportingMethods(diary, experiment.scenario));
    reportingMethods.push(...new Set(methods));
  }
  const getRate = (method: Method): number =>
    reportingMethods.filter((candidate) => candidate === method).length / userCount;
  return {
    likely: getRate('likely'),
    strong: getRate('strong'),
    tTest: getRate('tTest'),
    largestGap: getRate('largestGap'),
  };
}

function listReportingMethods(records: DailyRecord[], { effect }: Scenario): Method[] {
  const patterns = analyzeFactors(records);
  const isCounted = ({ factorId, lagDays, moodGap }: FactorPattern): boolean =>
    !effect || (factorId === FIRST_FACTOR_ID && lagDays === effect.lagDays && moodGap > 0);
  return METHODS.filter((method) => SELECTORS[method](patterns, records).some(isCounted));
}

function listWeeklyPrefixes(records: DailyRecord[]): DailyRecord[][] {
  return Array.from({ length: records.length / DAYS_PER_WEEK }, (_, weekIndex) =>
    records.slice(0, (weekIndex + 1) * DAYS_PER_WEEK),
  );
}
