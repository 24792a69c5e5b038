import type { HabitInput } from '@mood-habit-journal/domain';
import type { TFunction } from 'i18next';

export type HabitSuggestion = Pick<HabitInput, 'name' | 'icon' | 'color'>;

const SUGGESTION_STYLES = [
  { icon: 'walk', color: 'green' },
  { icon: 'water', color: 'blue' },
  { icon: 'read', color: 'amber' },
  { icon: 'meditate', color: 'teal' },
  { icon: 'sleep', color: 'violet' },
  { icon: 'workout', color: 'rose' },
] as const;

/** Returns the suggestions whose name and icon none of `habits` has. */
export function listHabitSuggestions(habits: HabitSuggestion[], t: TFunction): HabitSuggestion[] {
  return SUGGESTION_STYLES.map((style) => ({
    ...style,
    name: t(`habits.suggestion.${style.icon}`),
  })).filter(
    ({ name, icon }) => !habits.some((habit) => habit.name === name || habit.icon === icon),
  );
}
