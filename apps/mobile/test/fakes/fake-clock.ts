import type { Clock } from '../../src/services/clock';

export class FakeClock implements Clock {
  /** `localTime` is an ISO date-time without an offset. */
  constructor(public localTime: string) {}

  getNow(): Date {
    return new Date(this.localTime);
  }
}
