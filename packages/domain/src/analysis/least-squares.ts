import calculateTCdf from '@stdlib/stats-base-dists-t-cdf';
import { Matrix, SingularValueDecomposition } from 'ml-matrix';

export interface CoefficientEstimate {
  coefficient: number;
  standardError: number;
  /** Two-sided, for the null hypothesis that the coefficient is 0. */
  pValue: number;
}

/**
 * Fits `response` on `columns` by ordinary least squares, with no implicit intercept. Returns one
 * estimate per column, or null if the columns are collinear or no degree of freedom remains.
 * `absorbedParameterCount` is the degrees of freedom already spent on transforming the data.
 */
export function fitLeastSquares(
  columns: number[][],
  response: number[],
  absorbedParameterCount = 0,
): CoefficientEstimate[] | null {
  const degreesOfFreedom = response.length - columns.length - absorbedParameterCount;
  const decomposition = new SingularValueDecomposition(buildGramMatrix(columns));
  if (degreesOfFreedom < 1 || decomposition.rank < columns.length) {
    return null;
  }
  const inverse = decomposition.inverse();
  const moments = columns.map((column) => calculateDotProduct(column, response));
  const coefficients = inverse.mmul(Matrix.columnVector(moments)).getColumn(0);
  const residualSumOfSquares =
    calculateDotProduct(response, response) - calculateDotProduct(coefficients, moments);
  // After a perfect fit, rounding error can leave `residualSumOfSquares` at or below 0.
  const residualVariance = Math.max(residualSumOfSquares / degreesOfFreedom, Number.EPSILON);

  return coefficients.map((coefficient, index) => {
    const standardError = Math.sqrt(residualVariance * inverse.get(index, index));
    const pValue = 2 * calculateTCdf(-Math.abs(coefficient / standardError), degreesOfFreedom);
    return { coefficient, standardError, pValue };
  });
}

// An indexed loop: without a JIT it is several times faster than `Matrix.mmul`.
export function calculateDotProduct(left: number[], right: number[]): number {
  let sum = 0;
  for (let index = 0; index < left.length; index += 1) {
    sum += (left[index] ?? 0) * (right[index] ?? 0);
  }
  return sum;
}

function buildGramMatrix(columns: number[][]): Matrix {
  const matrix = new Matrix(columns.length, columns.length);
  columns.forEach((left, rowIndex) => {
    columns.slice(0, rowIndex + 1).forEach((right, columnIndex) => {
      const product = calculateDotProduct(left, right);
      matrix.set(rowIndex, columnIndex, product).set(columnIndex, rowIndex, product);
    });
  });
  return matrix;
}
