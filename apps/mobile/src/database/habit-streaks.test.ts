import { getTrailingRange, listDates } from '@mood-habit-journal/domain';
import { buildHabit, buildHabitLog } from '@mood-habit-journal/domain/testing';
import {
  createHabitModelArbitrary,
  toModelDate,
} from '@mood-habit-journal/domain/testing/habit-model';
import fc from 'fast-check';
import { createTestDatabase } from '../../test/test-database';
import { fetchUnbrokenSegment } from './habit-streaks';

const DAY_COUNT = 30;

function countUnbrokenDays(timeline: string) {
  return timeline.includes('M') ? undefined : timeline.replaceAll('-', '').length;
}

describe('fetchUnbrokenSegment', () => {
  it('matches the day-by-day model', async () => {
    const property = fc.asyncProperty(
      createHabitModelArbitrary('run', DAY_COUNT),
      fc.nat(DAY_COUNT - 1),
      fc.integer({ min: 1, max: 12 }),
      async ({ habit, logs, timeline }, endIndex, dayCount) => {
        const { database } = await createTestDatabase({ habits: [habit], habitLogs: logs });
        const range = getTrailingRange(toModelDate(endIndex), dayCount);
        const expectedCount = countUnbrokenDays(timeline.slice(0, endIndex + 1).slice(-dayCount));

        const segment = await fetchUnbrokenSegment(database, habit, range);

        expect(segment?.doneDayCount).toBe(expectedCount);
      },
    );

    await fc.assert(property, { seed: 2027, numRuns: 200 });
  });

  it.each([
    ['a scheduled Monday', '2026-06-01', null],
    ['an unscheduled Tuesday', '2026-06-02', { doneDayCount: 105, hasEarlierDays: false }],
  ])('counts a year that lacks only %s', async (_, absentDate, expectedSegment) => {
    const range = { start: '2026-01-01', end: '2026-12-31' };
    const habit = buildHabit({ weekdays: [1, 4], startDate: range.start });
    const doneDates = listDates(range).filter((date) => date !== absentDate);
    const { database } = await createTestDatabase({
      habits: [habit],
      habitLogs: doneDates.map((date) => buildHabitLog({ date })),
    });

    expect(await fetchUnbrokenSegment(database, habit, range)).toEqual(expectedSegment);
  });
});
