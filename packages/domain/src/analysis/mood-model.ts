import { DAYS_PER_WEEK, type Weekday } from '../local-date';
import {
  countDriftParameters,
  findDriftWindows,
  type IndexWindow,
  removeDrift,
  type Series,
} from './drift-removal';
import { calculateDotProduct, type CoefficientEstimate, fitLeastSquares } from './least-squares';

const MIN_DAY_COUNT_FOR_WEEKDAY_FLAGS = 90;
const WEEKEND: Weekday[] = [0, 6];

/** A column that keeps no more of its variance than this is collinear with the weekday flags. */
const MIN_VARIANCE_SHARE = 0.05;

export interface Observation {
  epochDay: number;
  weekday: Weekday;
  score: number;
}

/**
 * The part of the regression that all factors share. The weekday flags are not columns: centering
 * every column within each weekday group gives the same estimates (Frisch-Waugh-Lovell theorem),
 * and leaves 3 columns per fit instead of 10.
 */
export interface MoodModel {
  driftWindows: IndexWindow[];
  /** Per observation: its weekday, or 0 for a workday and 1 for the weekend in a short diary. */
  groups: number[];
  timeColumn: number[];
  response: number[];
  absorbedParameterCount: number;
}

/** `observations` must be in ascending date order. */
export function buildMoodModel(observations: Observation[]): MoodModel {
  const epochDays = observations.map(({ epochDay }) => epochDay);
  const scores = observations.map(({ score }) => score);
  const hasWeekdayFlags = observations.length >= MIN_DAY_COUNT_FOR_WEEKDAY_FLAGS;
  const groups = observations.map(({ weekday }) =>
    hasWeekdayFlags ? weekday : Number(WEEKEND.includes(weekday)),
  );
  const driftWindows = findDriftWindows(epochDays);
  return {
    driftWindows,
    groups,
    timeColumn: centerWithinGroups(epochDays, groups),
    response: centerWithinGroups(removeDrift(scores, driftWindows), groups),
    absorbedParameterCount: new Set(groups).size + countDriftParameters(driftWindows),
  };
}

/**
 * Fits mood on all of `factorSeries` at once, controlling for drift, time and weekday. The estimate
 * is null for a series whose effect cannot be separated from those.
 */
export function estimateEffects(
  model: MoodModel,
  factorSeries: Series[],
): (CoefficientEstimate | null)[] {
  const columns = factorSeries.map((series) => buildFactorColumn(model, series));
  const fittedColumns = columns.filter((column) => column !== null);
  const estimates = fitLeastSquares(
    [...fittedColumns, model.timeColumn],
    model.response,
    model.absorbedParameterCount,
  );
  return columns.map((column) => (column && estimates?.[fittedColumns.indexOf(column)]) ?? null);
}

function buildFactorColumn(model: MoodModel, series: Series): number[] | null {
  const detrended = removeDrift(series, model.driftWindows);
  const column = centerWithinGroups(detrended, model.groups);
  const minSumOfSquares = MIN_VARIANCE_SHARE * calculateDotProduct(detrended, detrended);
  return calculateDotProduct(column, column) > minSumOfSquares ? column : null;
}

function centerWithinGroups(values: number[], groups: number[]): number[] {
  const sums = new Float64Array(DAYS_PER_WEEK);
  const counts = new Float64Array(DAYS_PER_WEEK);
  groups.forEach((group, index) => {
    sums[group] = (sums[group] ?? 0) + (values[index] ?? 0);
    counts[group] = (counts[group] ?? 0) + 1;
  });
  const means = sums.map((sum, group) => sum / (counts[group] ?? 0));
  return groups.map((group, index) => (values[index] ?? 0) - (means[group] ?? 0));
}
