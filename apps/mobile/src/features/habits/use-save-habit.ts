import { canSaveHabit, type HabitInput } from '@mood-habit-journal/domain';
import { fetchHabits, saveHabit } from '../../database/habits';
import { useDatabase, useIsPaid, useServices } from '../../hooks/app-contexts';
import { useAction } from '../../hooks/use-action';
import { useAppNavigation } from '../../navigation/routes';

/** Returns an action that saves the habit, or opens the Paywall if the free limit forbids it. */
export function useSaveHabit(
  habitId: string,
  onSaved?: () => void,
): (input: HabitInput) => Promise<void> {
  const database = useDatabase();
  const isPaid = useIsPaid();
  const { clock } = useServices();
  const navigation = useAppNavigation();
  return useAction(async (input: HabitInput) => {
    const habits = await fetchHabits(database);
    if (!canSaveHabit(habits, { id: habitId, archived: input.archived }, isPaid)) {
      navigation.navigate('Paywall', { feature: 'habits' });
      return;
    }
    await saveHabit(database, habitId, input, clock.getNow());
    onSaved?.();
  }).run;
}
