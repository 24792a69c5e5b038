import { randomLcg, randomNormal, randomUniform } from 'd3-random';
import type { DailyRecord } from '../src/analysis';
import { addDays, DAYS_PER_WEEK, getTrailingRange, getWeekday, listDates } from '../src/local-date';
import type { Scenario } from './scenarios';

type Interval = [min: number, max: number];

// The intervals that real diaries span.
const MEAN_SCORE: Interval = [3.1, 3.7];
const SCORE_STANDARD_DEVIATION: Interval = [0.65, 0.9];
const SCORE_AUTOCORRELATION: Interval = [0.1, 0.4];

const FACTOR_RATE: Interval = [0.3, 0.7];
/** The probability that a factor copies the previous day, which makes it come in runs. */
const FACTOR_REPEAT_PROBABILITY = 0.3;
const UNLOGGED_DAY_PROBABILITY = 0.15;
/** The variance that rounding to an integer score adds. */
const ROUNDING_VARIANCE = 1 / 12;
const EARLIEST_END_DATE = '2026-12-25';

/** The factor that a scenario acts on. */
export const FIRST_FACTOR_ID = 'factor0';

export interface SimulationOptions {
  scenario: Scenario;
  dayCount: number;
  factorCount: number;
}

/** Yields the diaries of `userCount` users. The same arguments give the same diaries. */
export function* simulateUsers(
  options: SimulationOptions,
  userCount: number,
  seed: number,
): Generator<DailyRecord[]> {
  const random = randomLcg(seed);
  for (let index = 0; index < userCount; index += 1) {
    yield simulateUser(options, random);
  }
}

function simulateUser(
  { scenario, dayCount, factorCount }: SimulationOptions,
  random: () => number,
): DailyRecord[] {
  const drawBaselineMood = createBaselineMoodGenerator(random);
  const factorRates = Array.from({ length: factorCount }, (_, index) => ({
    id: `factor${index}`,
    rate: drawUniform(FACTOR_RATE, random),
  }));
  const endDate = addDays(EARLIEST_END_DATE, Math.floor(random() * DAYS_PER_WEEK));
  const { size, lagDays } = scenario.effect ?? { size: 0, lagDays: 0 };
  let previousFactors: DailyRecord['factors'] = {};

  return listDates(getTrailingRange(endDate, dayCount)).map((date, index) => {
    const day = { weekday: getWeekday(date), progress: index / (dayCount - 1) };
    const factors: DailyRecord['factors'] = {};
    for (const { id, rate } of factorRates) {
      const dayRate = id === FIRST_FACTOR_ID ? (scenario.getFactorRate?.(day) ?? rate) : rate;
      const repeatedValue = random() < FACTOR_REPEAT_PROBABILITY ? previousFactors[id] : undefined;
      factors[id] = repeatedValue ?? random() < dayRate;
    }
    const isEffectActive = (lagDays === 0 ? factors : previousFactors)[FIRST_FACTOR_ID];
    const effectShift = isEffectActive ? size / 2 : -size / 2;
    const mood = drawBaselineMood() + (scenario.getMoodShift?.(day) ?? 0) + effectShift;
    previousFactors = factors;

    return random() < UNLOGGED_DAY_PROBABILITY
      ? { date, score: null, factors: {} }
      : { date, score: Math.min(5, Math.max(1, Math.round(mood))), factors };
  });
}

/** Returns an AR(1) process whose values have the drawn statistics after rounding. */
function createBaselineMoodGenerator(random: () => number): () => number {
  const drawNormal = randomNormal.source(random)();
  const mean = drawUniform(MEAN_SCORE, random);
  const scoreVariance = drawUniform(SCORE_STANDARD_DEVIATION, random) ** 2;
  const variance = scoreVariance - ROUNDING_VARIANCE;
  const autocorrelation = (drawUniform(SCORE_AUTOCORRELATION, random) * scoreVariance) / variance;
  let state = drawNormal();
  return () => {
    state = autocorrelation * state + Math.sqrt(1 - autocorrelation ** 2) * drawNormal();
    return mean + Math.sqrt(variance) * state;
  };
}

function drawUniform([min, max]: Interval, random: () => number): number {
  return randomUniform.source(random)(min, max)();
}
