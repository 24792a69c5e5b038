import { randomBernoulli, randomLcg } from 'd3-random';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildUserData, buildHabit, buildHabitLogs, buildMoodEntries } from '../../testing';
import { applyHabitInput } from '../habit';
import { addDays } from '../local-date';
import { buildDailyRecords } from './daily-record';
import { listUnqualifiedHabits, summarizeFactors } from './factor-summary';

const SUNDAY = '2026-03-01';
const RANGE = { start: SUNDAY, end: '2026-06-30' };

function buildInput(scores, doneValues, habit = buildHabit()) {
  return buildUserData({
    moodEntries: buildMoodEntries(SUNDAY, scores),
    habits: [habit],
    habitLogs: buildHabitLogs(habit.id, SUNDAY, doneValues),
  });
}

const summarizeInput = (input) => summarizeFactors(input, buildDailyRecords(input, RANGE));

/** The reference gap, in integer arithmetic. `days` starts on a Sunday. */
function calculateExpectedGap(days) {
  const groups = [
    { sum: 0, count: 0 },
    { sum: 0, count: 0 },
  ];
  let schedule = { weekdays: [0, 1, 2, 3, 4, 5, 6], archived: false };
  for (const [index, { score, done, scheduleChange }] of days.entries()) {
    schedule = scheduleChange ?? schedule;
    if (score !== null && !schedule.archived && schedule.weekdays.includes(index % 7)) {
      groups[done].sum += score;
      groups[done].count += 1;
    }
  }
  const [missed, done] = groups;
  const tenths =
    (10 * (done.sum * missed.count - missed.sum * done.count)) / (done.count * missed.count);
  const gap = (Math.sign(tenths) * Math.round(Math.abs(tenths))) / 10 || 0;
  return done.count >= 3 && missed.count >= 3 ? gap : undefined;
}

function buildInputWithScheduleChanges(days) {
  const habit = days.reduce(
    (current, { scheduleChange }, index) =>
      scheduleChange
        ? applyHabitInput(
            current,
            { ...current, frequency: 'weekdays', ...scheduleChange },
            addDays(SUNDAY, index),
          )
        : current,
    buildHabit(),
  );
  return buildInput(
    days.map(({ score }) => score),
    days.map(({ done }) => done),
    habit,
  );
}

describe('summarizeFactors', () => {
  const doneValues = Array.from({ length: 100 }, randomBernoulli.source(randomLcg(1))(0.5));

  it.each([
    { sameDayEffect: 0, nextDayEffect: 2, expectedLagDays: 1 },
    { sameDayEffect: 1, nextDayEffect: 2, expectedLagDays: 0 },
  ])(
    'selects lag $expectedLagDays as primary for effects of $sameDayEffect and $nextDayEffect',
    ({ sameDayEffect, nextDayEffect, expectedLagDays }) => {
      const scores = doneValues.map(
        (done, index) => 2 + sameDayEffect * done + nextDayEffect * (doneValues[index - 1] ?? 0),
      );

      expect(summarizeInput(buildInput(scores, doneValues))).toMatchObject([
        {
          factor: { type: 'habit', habit: { name: 'Run' } },
          sameDay: { lagDays: 0 },
          nextDay: { lagDays: 1 },
          primaryPattern: { lagDays: expectedLagDays },
        },
      ]);
    },
  );

  it('matches a day-by-day model of the gap under schedule changes and archiving', () => {
    const schedule = fc.record({
      weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
      archived: fc.boolean(),
    });
    const day = fc.record({
      score: fc.constantFrom(1, 2, 3, 4, 5, null),
      done: fc.constantFrom(0, 1),
      scheduleChange: fc.oneof({ arbitrary: fc.constant(null), weight: 12 }, schedule),
    });

    fc.assert(
      fc.property(fc.array(day, { minLength: 20, maxLength: 60 }), (days) => {
        const [summary] = summarizeInput(buildInputWithScheduleChanges(days));

        expect(summary?.sameDay.moodGap).toBe(calculateExpectedGap(days));
      }),
      { seed: 1 },
    );
  });
});

describe('listUnqualifiedHabits', () => {
  const listForInput = (input) =>
    listUnqualifiedHabits(input.habits, buildDailyRecords(input, RANGE));

  it.each([
    [[1, 1, 1, 1], 0, 3],
    [[1, 0, 0, 0], 2, 0],
    [[1, 1, 0, 0], 1, 1],
  ])(
    'reports for %j that %i days with and %i without are missing',
    (doneValues, missingWithDayCount, missingWithoutDayCount) => {
      expect(listForInput(buildInput([3, 3, 3, 3], doneValues))).toMatchObject([
        { missingWithDayCount, missingWithoutDayCount },
      ]);
    },
  );

  it('omits a habit with three days in each group', () => {
    expect(listForInput(buildInput([3, 3, 3, 3, 3, 3], [1, 1, 1, 0, 0, 0]))).toEqual([]);
  });

  it('omits an archived habit', () => {
    expect(listForInput(buildInput([3], [1], buildHabit({ archived: true })))).toEqual([]);
  });
});
