import { describe, expect, it } from 'vitest';
import { calculateMean, listScores } from '../src/analysis/score-summary';
import { createEffectScenario, NO_EFFECT } from './scenarios';
import { FIRST_FACTOR_ID, simulateUsers } from './simulator';

const simulateRecords = (scenario, userCount = 100) =>
  [...simulateUsers({ scenario, dayCount: 100, factorCount: 1 }, userCount, 1)].flat();

describe('simulateUsers', () => {
  it('is deterministic for a seed', () => {
    expect(simulateRecords(NO_EFFECT, 2)).toEqual(simulateRecords(NO_EFFECT, 2));
  });

  it('logs 85% of the days', () => {
    expect(listScores(simulateRecords(NO_EFFECT)).length / 10_000).toBeCloseTo(0.85, 1);
  });

  it.each([
    [0, NO_EFFECT],
    [0.5, createEffectScenario(0.5, 0)],
  ])('produces a pooled mood gap of %d', (expectedGap, scenario) => {
    const records = simulateRecords(scenario);
    const calculateGroupMean = (value) =>
      calculateMean(
        listScores(records.filter(({ factors }) => factors[FIRST_FACTOR_ID] === value)),
      );

    expect(calculateGroupMean(true) - calculateGroupMean(false)).toBeCloseTo(expectedGap, 1);
  });
});
