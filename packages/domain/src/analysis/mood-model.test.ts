import { randomInt, randomLcg } from 'd3-random';
import { describe, expect, it } from 'vitest';
import { countDriftParameters, findDriftWindows, removeDrift } from './drift-removal';
import { fitLeastSquares } from './least-squares';
import { buildMoodModel, estimateEffects } from './mood-model';

function generateObservations(dayCount) {
  const createGenerator = randomInt.source(randomLcg(1));
  return Array.from({ length: dayCount }, (_, epochDay) => ({
    epochDay,
    weekday: epochDay % 7,
    score: createGenerator(1, 6)(),
    factorValue: createGenerator(0, 2)(),
  }));
}

/** The reference fit, in which each weekday group is a column. */
function fitWithFlagColumns(observations, weekdayGroups) {
  const getColumn = (key) => observations.map((observation) => observation[key]);
  const windows = findDriftWindows(getColumn('epochDay'));
  const flagColumns = weekdayGroups.map((group) =>
    getColumn('weekday').map((weekday) => Number(group.includes(weekday))),
  );
  return fitLeastSquares(
    [removeDrift(getColumn('factorValue'), windows), getColumn('epochDay'), ...flagColumns],
    removeDrift(getColumn('score'), windows),
    countDriftParameters(windows),
  );
}

describe('estimateEffects', () => {
  it.each([
    [
      'a weekend flag',
      89,
      [
        [0, 6],
        [1, 2, 3, 4, 5],
      ],
    ],
    ['one flag per weekday', 90, [[0], [1], [2], [3], [4], [5], [6]]],
  ])('equals the regression with %s at %i logged days', (_, dayCount, weekdayGroups) => {
    const observations = generateObservations(dayCount);
    const series = observations.map(({ factorValue }) => factorValue);
    const [expected] = fitWithFlagColumns(observations, weekdayGroups);

    const [estimate] = estimateEffects(buildMoodModel(observations), [series]);

    expect(estimate).toEqual({
      coefficient: expect.closeTo(expected.coefficient, 8),
      standardError: expect.closeTo(expected.standardError, 8),
      pValue: expect.closeTo(expected.pValue, 8),
    });
  });

  it('still fits the second series if the first is constant', () => {
    const observations = generateObservations(30);
    const series = [observations.map(() => 1), observations.map(({ factorValue }) => factorValue)];

    const estimates = estimateEffects(buildMoodModel(observations), series);

    expect(estimates).toEqual([null, expect.objectContaining({ pValue: expect.any(Number) })]);
  });
});
