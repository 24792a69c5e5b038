import {
  calculateStreakSegment,
  DAYS_PER_WEEK,
  getTrailingRange,
  type Habit,
  type HabitDay,
  listHabitDays,
  type LocalDate,
} from '@mood-habit-journal/domain';
import type { Observable } from 'rxjs';
import type { Database } from './database';
import { fetchHabitLogs } from './habit-logs';
import { fetchStreakBefore } from './habit-streaks';
import { fetchHabits } from './habits';
import { habitLogTable } from './models/habit-log-table';
import { habitTable } from './models/habit-table';
import { observeTables } from './read-records';

export interface HabitSummary {
  habit: Habit;
  streak: number;
  /** The seven days that end today. */
  recentDays: HabitDay[];
}

/** Its cost grows with the length of the current streaks, not with the whole history. */
export function observeHabitSummaries(
  database: Database,
  today: LocalDate,
): Observable<HabitSummary[]> {
  return observeTables(database, [habitTable, habitLogTable], async () => {
    const range = getTrailingRange(today, DAYS_PER_WEEK);
    const habits = await fetchHabits(database);
    const logs = await fetchHabitLogs(database, range);
    return Promise.all(
      habits.map(async (habit) => {
        const { doneDayCount, hasEarlierDays } = calculateStreakSegment(habit, logs, range, today);
        const earlierDayCount = hasEarlierDays
          ? await fetchStreakBefore(database, habit, range.start)
          : 0;
        const recentDays = listHabitDays(habit, logs, range, today);
        return { habit, streak: doneDayCount + earlierDayCount, recentDays };
      }),
    );
  });
}
