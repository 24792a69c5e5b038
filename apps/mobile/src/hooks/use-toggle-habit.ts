import type { LocalDate } from '@mood-habit-journal/domain';
import { saveHabitLog } from '../database/habit-logs';
import { useDatabase, useServices } from './app-contexts';
import { type Action, useAction } from './use-action';

/** Returns the action that saves the inverse of `isDone` as the habit's log for `date`. */
export function useToggleHabit(habitId: string, date: LocalDate, isDone: boolean): Action<[]> {
  const database = useDatabase();
  const { haptics } = useServices();

  return useAction(async () => {
    haptics.playSelection();
    await saveHabitLog(database, { habitId, date, done: !isDone, skipped: false });
  });
}
