const WINDOW_RADIUS_DAYS = 14;

/** One value per logged day; null is unknown. */
export type Series = (number | null)[];

/** Indexes into a series. `end` is exclusive. */
export interface IndexWindow {
  start: number;
  end: number;
}

/** Returns, for each of the ascending `epochDays`, the days within `WINDOW_RADIUS_DAYS` of it. */
export function findDriftWindows(epochDays: number[]): IndexWindow[] {
  let start = 0;
  let end = 0;
  return epochDays.map((epochDay) => {
    while ((epochDays[start] ?? Infinity) < epochDay - WINDOW_RADIUS_DAYS) {
      start += 1;
    }
    while ((epochDays[end] ?? Infinity) <= epochDay + WINDOW_RADIUS_DAYS) {
      end += 1;
    }
    return { start, end };
  });
}

/** Returns the degrees of freedom that `removeDrift` uses: about one per 29 calendar days. */
export function countDriftParameters(windows: IndexWindow[]): number {
  return windows.reduce((sum, { start, end }) => sum + 1 / (end - start), 0);
}

/** Subtracts from each value the mean of the known values in its window. Unknown becomes 0. */
export function removeDrift(series: Series, windows: IndexWindow[]): number[] {
  const prefixSums = [0];
  const prefixCounts = [0];
  let sum = 0;
  let count = 0;
  for (const value of series) {
    if (value !== null) {
      sum += value;
      count += 1;
    }
    prefixSums.push(sum);
    prefixCounts.push(count);
  }
  return windows.map(({ start, end }, index) => {
    const value = series[index] ?? null;
    const windowSum = (prefixSums[end] ?? 0) - (prefixSums[start] ?? 0);
    const windowCount = (prefixCounts[end] ?? 0) - (prefixCounts[start] ?? 0);
    return value === null ? 0 : value - windowSum / windowCount;
  });
}
