import type { Experiment, Method } from './measure-rates';
import {
  createEffectScenario,
  DRIFT,
  FRIDAY_CONFOUND,
  NO_EFFECT,
  WEEKEND_CONFOUND,
} from './scenarios';

export interface Target {
  method: Method;
  operator: '≤' | '≥';
  rate: number;
}

export interface EvaluationCase extends Experiment {
  targets: Target[];
}

const FALSE_POSITIVE_TARGETS: Target[] = [
  { method: 'likely', operator: '≤', rate: 0.05 },
  { method: 'strong', operator: '≤', rate: 0.01 },
];

export const FALSE_POSITIVE_CASES = [NO_EFFECT, WEEKEND_CONFOUND, FRIDAY_CONFOUND, DRIFT].flatMap(
  (scenario): EvaluationCase[] =>
    [30, 90, 180, 365].flatMap((dayCount) =>
      [5, 15, 40].map((factorCount) => ({
        scenario,
        dayCount,
        factorCount,
        targets: FALSE_POSITIVE_TARGETS,
      })),
    ),
);

export const POWER_CASES = [
  { scenario: createEffectScenario(0.8, 0), dayCount: 90, rate: 0.64 },
  { scenario: createEffectScenario(0.8, 0), dayCount: 180, rate: 0.95 },
  { scenario: createEffectScenario(0.8, 1), dayCount: 180, rate: 0.88 },
  { scenario: createEffectScenario(0.5, 0), dayCount: 365, rate: 0.89 },
].map(({ scenario, dayCount, rate }): EvaluationCase => ({
  scenario,
  dayCount,
  factorCount: 5,
  targets: [{ method: 'likely', operator: '≥', rate }],
}));

export const REPEATED_ANALYSIS_CASE: EvaluationCase = {
  scenario: NO_EFFECT,
  dayCount: 182,
  factorCount: 5,
  isAnalyzedWeekly: true,
  targets: [],
};
