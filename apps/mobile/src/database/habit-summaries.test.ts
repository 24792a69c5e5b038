import { addDays, getTrailingRange, listDates, type LocalDate } from '@mood-habit-journal/domain';
import { buildHabit, buildHabitLog } from '@mood-habit-journal/domain/testing';
import { firstValueFrom } from 'rxjs';
import { createTestDatabase } from '../../test/test-database';
import { observeHabitSummaries } from './habit-summaries';

const TODAY = '2027-01-06';

/** Stores a habit that was done on each of `dayCount` days, except on `missedDate`. */
function createHabitDatabase(dayCount: number, missedDate?: LocalDate) {
  const range = getTrailingRange(TODAY, dayCount);
  const doneDates = listDates(range).filter((date) => date !== missedDate);
  return createTestDatabase({
    habits: [buildHabit({ startDate: range.start })],
    habitLogs: doneDates.map((date) => buildHabitLog({ date })),
  });
}

describe('observeHabitSummaries', () => {
  it.each([1, 6, 7, 8, 34, 35, 36, 399, 400, 401])(
    'counts a streak of %i days after a miss',
    async (streak) => {
      const { database } = await createHabitDatabase(420, addDays(TODAY, -streak));

      const summaries = await firstValueFrom(observeHabitSummaries(database, TODAY));

      expect(summaries).toMatchObject([{ streak }]);
    },
  );

  it.each([1, 7, 8, 14, 400])('counts a streak of %i days from the start date', async (streak) => {
    const { database } = await createHabitDatabase(streak);

    const summaries = await firstValueFrom(observeHabitSummaries(database, TODAY));

    expect(summaries).toMatchObject([{ streak }]);
  });

  it('reads 13 rows for a ten-year streak', async () => {
    const { database, connection } = await createHabitDatabase(3650);
    const queryRows = jest.spyOn(connection, 'queryRows');

    await firstValueFrom(observeHabitSummaries(database, TODAY));

    // One habit, one group of recent logs, and the counts of four weeks and of ten years.
    expect(queryRows.mock.results.flatMap((result) => result.value)).toHaveLength(13);
  });
});
