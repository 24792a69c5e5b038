import type { Weekday } from '../src/local-date';

interface SimulatedDay {
  weekday: Weekday;
  /** 0 on the first day of the diary, 1 on the last. */
  progress: number;
}

/** How mood and the first factor depend on the day and on each other. Other factors are noise. */
export interface Scenario {
  name: string;
  /** The change in mood that no factor causes. */
  getMoodShift?: (day: SimulatedDay) => number;
  /** Replaces the user's constant rate of the first factor. */
  getFactorRate?: (day: SimulatedDay) => number;
  effect?: { size: number; lagDays: 0 | 1 };
}

function createWeekdayConfound(name: string, weekdays: Weekday[]): Scenario {
  return {
    name,
    getMoodShift: ({ weekday }) => (weekdays.includes(weekday) ? 0.5 : 0),
    getFactorRate: ({ weekday }) => (weekdays.includes(weekday) ? 0.8 : 0.3),
  };
}

export const NO_EFFECT: Scenario = { name: 'No effect' };
export const WEEKEND_CONFOUND = createWeekdayConfound('Weekend confound', [0, 6]);
export const FRIDAY_CONFOUND = createWeekdayConfound('Friday confound', [5]);
export const DRIFT: Scenario = {
  name: 'Drift',
  getMoodShift: ({ progress }) => progress - 0.5,
  getFactorRate: ({ progress }) => (progress < 0.5 ? 0.1 : 0.8),
};

export function createEffectScenario(size: number, lagDays: 0 | 1): Scenario {
  return { name: `${lagDays === 0 ? 'Same' : 'Next'}-day ${size}`, effect: { size, lagDays } };
}
