import {
  addDays,
  type DateRange,
  type HealthSamples,
  isInRange,
  type LocalDate,
  toLocalInstant,
} from '@mood-habit-journal/domain';

import type { HealthSource } from '../../src/services/health-source';

const WAKE_HOUR = 7;

export class FakeHealthSource implements HealthSource {
  isAvailable = true;
  isAccessRequested = false;
  isAccessDenied = false;
  readonly samples: HealthSamples = { stepTotals: [], sleepSamples: [] };
  readonly readRanges: DateRange[] = [];

  /** Adds a step total for `date`, and a night that ends on its morning. */
  addDay(day: { date: LocalDate; steps?: number | null; sleepMinutes?: number | null }): void {
    const { date, steps = null, sleepMinutes = null } = day;
    if (steps !== null) {
      this.samples.stepTotals.push({ date, steps });
    }
    if (sleepMinutes !== null) {
      const start = toLocalInstant(date, WAKE_HOUR, -sleepMinutes).getTime();
      const end = toLocalInstant(date, WAKE_HOUR).getTime();
      this.samples.sleepSamples.push({ stage: 'asleep', start, end });
    }
  }

  async hasRequestedAccess(): Promise<boolean> {
    return this.isAccessRequested;
  }

  async requestAccess(): Promise<void> {
    this.isAccessRequested = true;
  }

  async readSamples(range: DateRange): Promise<HealthSamples> {
    this.readRanges.push(range);
    if (!this.isAccessRequested) {
      throw new Error('readSamples was called before requestAccess');
    }
    if (this.isAccessDenied) {
      return { stepTotals: [], sleepSamples: [] };
    }
    const startTimestamp = toLocalInstant(range.start).getTime();
    const endTimestamp = toLocalInstant(addDays(range.end, 1)).getTime();
    return {
      stepTotals: this.samples.stepTotals.filter(({ date }) => isInRange(date, range)),
      sleepSamples: this.samples.sleepSamples.filter(
        ({ start, end }) => end >= startTimestamp && start < endTimestamp,
      ),
    };
  }
}
