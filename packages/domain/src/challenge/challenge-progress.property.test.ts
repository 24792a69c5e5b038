import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  createHabitModelArbitrary,
  listModelStreaks,
  toModelDate,
} from '../../testing/habit-model';
import { startChallenge } from './challenge';
import { applyChallengeProgress } from './challenge-progress';
import { listAllHabitsDoneDates } from './qualifying-dates';

const PARAMETERS = { seed: 2027, numRuns: 300 };

/** `timeline` runs from `startedOn` to `today`: "D" is a qualifying day, "M" any other. */
const modelArbitrary = fc
  .tuple(fc.array(fc.constantFrom('D', 'D', 'D', 'M'), { minLength: 6, maxLength: 30 }), fc.nat(5))
  .map(([days, startIndex]) => ({
    dates: days.flatMap((day, dayIndex) => (day === 'D' ? [toModelDate(dayIndex)] : [])).reverse(),
    startedOn: toModelDate(startIndex),
    today: toModelDate(days.length - 1),
    timeline: days.slice(startIndex).join(''),
  }));

const getModelStreakProgress = (timeline: string) =>
  timeline.includes('DDDDDDD') ? 7 : listModelStreaks(timeline).at(-1);

it('matches the day-by-day model for the streak challenge', () => {
  const property = fc.property(modelArbitrary, ({ dates, startedOn, today, timeline }) => {
    const challenge = applyChallengeProgress(
      startChallenge('mood_streak', startedOn),
      dates,
      today,
    );

    expect(challenge.progress).toBe(getModelStreakProgress(timeline));
  });

  fc.assert(property, PARAMETERS);
});

it('matches the day-by-day model for a cumulative challenge', () => {
  const property = fc.property(modelArbitrary, ({ dates, startedOn, today, timeline }) => {
    const challenge = applyChallengeProgress(startChallenge('mood_total', startedOn), dates, today);

    expect(challenge.progress).toBe(Math.min(timeline.replaceAll('M', '').length, 14));
  });

  fc.assert(property, PARAMETERS);
});

it('matches the day-by-day model for the dates with all habits done', () => {
  const runArbitrary = createHabitModelArbitrary('run', 30);
  const readArbitrary = createHabitModelArbitrary('read', 30);
  const property = fc.property(runArbitrary, readArbitrary, (run, read) => {
    const expectedDates = Array.from(run.timeline, (_, index) => toModelDate(index)).filter(
      (_, index) => ['DD', 'D-', '-D'].includes(`${run.timeline[index]}${read.timeline[index]}`),
    );

    const dates = listAllHabitsDoneDates(
      [run.habit, read.habit],
      [...run.logs, ...read.logs],
      true,
    );

    expect(dates.sort()).toEqual(expectedDates);
  });

  fc.assert(property, PARAMETERS);
});
