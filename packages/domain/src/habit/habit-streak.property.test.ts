import fc from 'fast-check';
import { expect, it } from 'vitest';
import { calculateCompletionRate } from './completion-rate';
import { calculateBestStreak, calculateStreak } from './habit-streak';
import {
  createHabitModelArbitrary,
  listModelStreaks,
  toModelDate,
} from '../../testing/habit-model';

const PARAMETERS = { seed: 2027, numRuns: 300 };

const modelArbitrary = fc
  .integer({ min: 1, max: 60 })
  .chain((dayCount) => createHabitModelArbitrary('run', dayCount));

it('matches the day-by-day model for the current streak', () => {
  const property = fc.property(modelArbitrary, ({ habit, logs, timeline, today }) => {
    expect(calculateStreak(habit, logs, today)).toBe(listModelStreaks(timeline).at(-1));
  });

  fc.assert(property, PARAMETERS);
});

it('matches the day-by-day model for the best streak', () => {
  const property = fc.property(modelArbitrary, ({ habit, logs, timeline, today }) => {
    expect(calculateBestStreak(habit, logs, today)).toBe(Math.max(...listModelStreaks(timeline)));
  });

  fc.assert(property, PARAMETERS);
});

it('matches the day-by-day model for the scheduled day count', () => {
  const range = { start: toModelDate(-10), end: toModelDate(70) };
  const property = fc.property(modelArbitrary, ({ habit, logs, timeline, today }) => {
    const expectedCount = timeline.match(/D|M(?!$)/g)?.length;

    expect(calculateCompletionRate(habit, logs, range, today)?.scheduledDayCount).toBe(
      expectedCount,
    );
  });

  fc.assert(property, PARAMETERS);
});
