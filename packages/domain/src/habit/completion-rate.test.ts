import { describe, expect, it } from 'vitest';
import { buildHabit, buildHabitLog } from '../../testing';
import { calculateCompletionRate } from './completion-rate';

// Monday to Friday.
const RANGE = { start: '2027-01-04', end: '2027-01-08' };
const LOGS = ['2027-01-03', '2027-01-05', '2027-01-06'].map((date) => buildHabitLog({ date }));

describe('calculateCompletionRate', () => {
  it.each([
    { today: '2027-01-09', doneDayCount: 2, scheduledDayCount: 5, ratio: 0.4 },
    { today: '2027-01-08', doneDayCount: 2, scheduledDayCount: 4, ratio: 0.5 },
    { today: '2027-01-05', doneDayCount: 1, scheduledDayCount: 2, ratio: 0.5 },
  ])('counts $doneDayCount of $scheduledDayCount days on $today', ({ today, ...expected }) => {
    expect(calculateCompletionRate(buildHabit(), LOGS, RANGE, today)).toEqual(expected);
  });

  it('excludes the days before the start date', () => {
    const habit = buildHabit({ startDate: '2027-01-05' });

    expect(calculateCompletionRate(habit, LOGS, RANGE, '2027-01-09')?.scheduledDayCount).toBe(4);
  });

  it('excludes unscheduled weekdays', () => {
    const habit = buildHabit({ weekdays: [1, 3] });

    const rate = calculateCompletionRate(habit, LOGS, RANGE, '2027-01-09');

    expect(rate).toEqual({ doneDayCount: 1, scheduledDayCount: 2, ratio: 0.5 });
  });

  it('returns null if the only scheduled day is an undone today', () => {
    const habit = buildHabit({ startDate: '2027-01-08' });

    expect(calculateCompletionRate(habit, [], RANGE, '2027-01-08')).toBeNull();
  });
});
