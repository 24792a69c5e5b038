import { createBlankHabitInput } from '@mood-habit-journal/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { observeHabits } from '../../database/habits';
import { useServices } from '../../hooks/app-contexts';
import { useQuery } from '../../hooks/use-query';
import type { ScreenProps } from '../../navigation/routes';
import { useScreenTitle } from '../../navigation/use-screen-title';
import { LoadingState } from '../../ui/loading-state';
import { HabitForm } from './habit-form';
import { listHabitSuggestions } from './habit-suggestions';

export function HabitFormScreen({ route }: ScreenProps<'HabitForm'>): ReactNode {
  const { habitId, initialInput } = route.params ?? {};
  const { t } = useTranslation();
  const { idGenerator } = useServices();
  // One id per form makes saving idempotent.
  const [newHabitId] = useState(() => idGenerator.generateId());
  const habits = useQuery(observeHabits);
  useScreenTitle(t(habitId ? 'habits.form.editTitle' : 'habits.form.newTitle'));
  if (!habits) {
    return <LoadingState />;
  }

  const storedHabit = habits.find((habit) => habit.id === habitId);
  const prefilledInput = storedHabit ?? initialInput;
  return (
    <HabitForm
      habitId={habitId ?? newHabitId}
      initialInput={prefilledInput ?? createBlankHabitInput(habits.length)}
      suggestions={prefilledInput ? [] : listHabitSuggestions(habits, t)}
      canArchive={storedHabit !== undefined}
    />
  );
}
