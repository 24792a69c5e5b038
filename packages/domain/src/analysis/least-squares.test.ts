import { describe, expect, it } from 'vitest';
import { fitLeastSquares } from './least-squares';

// The stack loss data (public domain) of K. A. Brownlee, Statistical Theory and Methodology in
// Science and Engineering, 2nd edition, 1965.
const AIR_FLOW = [
  80, 80, 75, 62, 62, 62, 62, 62, 58, 58, 58, 58, 58, 58, 50, 50, 50, 50, 50, 56, 70,
];
const WATER_TEMPERATURE = [
  27, 27, 25, 24, 22, 23, 24, 24, 23, 18, 18, 17, 18, 19, 18, 18, 19, 19, 20, 20, 20,
];
const ACID_CONCENTRATION = [
  89, 88, 90, 87, 87, 87, 93, 93, 87, 80, 89, 88, 82, 93, 89, 86, 72, 79, 80, 82, 91,
];
const STACK_LOSS = [42, 37, 37, 28, 18, 18, 19, 20, 15, 14, 14, 13, 11, 12, 8, 7, 8, 8, 9, 15, 15];
const INTERCEPT = STACK_LOSS.map(() => 1);

describe('fitLeastSquares', () => {
  // Expected values: the output of R's `summary(lm(stack.loss ~ ., stackloss))`.
  it.each([
    [0, -39.9197, 11.896, 0.00375],
    [1, 0.7156, 0.1349, 0.000058],
    [2, 1.2953, 0.368, 0.00263],
    [3, -0.1521, 0.1563, 0.34405],
  ])(
    'reproduces estimate %i of the stack loss regression',
    (index, coefficient, standardError, pValue) => {
      const columns = [INTERCEPT, AIR_FLOW, WATER_TEMPERATURE, ACID_CONCENTRATION];

      expect(fitLeastSquares(columns, STACK_LOSS)[index]).toEqual({
        coefficient: expect.closeTo(coefficient, 4),
        standardError: expect.closeTo(standardError, 4),
        pValue: expect.closeTo(pValue, 5),
      });
    },
  );

  it('returns null for collinear columns', () => {
    const negatedAirFlow = AIR_FLOW.map((value) => -value / 3);

    expect(fitLeastSquares([AIR_FLOW, negatedAirFlow], STACK_LOSS)).toBeNull();
  });

  it('returns null if no degree of freedom remains', () => {
    expect(fitLeastSquares([AIR_FLOW], STACK_LOSS, 20)).toBeNull();
  });

  it('gives an unrelated column no significance in a perfect fit', () => {
    const response = AIR_FLOW.map((value) => value / 7);

    const [, unrelated] = fitLeastSquares([AIR_FLOW, WATER_TEMPERATURE], response);

    expect(unrelated.pValue).toBeCloseTo(1, 2);
  });
});
