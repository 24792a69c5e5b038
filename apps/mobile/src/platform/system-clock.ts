import type { Clock } from '../services/clock';

export function createSystemClock(): Clock {
  return { getNow: () => new Date() };
}
