import type { LocalDate, Weekday } from '../local-date';

export const HABIT_FREQUENCIES = ['daily', 'weekdays'] as const;
type HabitFrequency = (typeof HABIT_FREQUENCIES)[number];

export const HABIT_ICONS = [
  'check',
  'walk',
  'workout',
  'bike',
  'water',
  'food',
  'sleep',
  'meditate',
  'read',
  'write',
  'music',
  'art',
  'people',
  'sun',
  'nature',
  'medication',
  'home',
  'phone',
] as const;
export type HabitIcon = (typeof HABIT_ICONS)[number];

/** Token names: each has a light and a dark value in the app's theme. */
export const HABIT_COLORS = ['violet', 'blue', 'teal', 'green', 'amber', 'rose'] as const;
export type HabitColor = (typeof HABIT_COLORS)[number];

/** The weekdays on which a habit is due, from `start` until the next period. */
interface SchedulePeriod {
  start: LocalDate;
  /** Distinct. Empty while the habit is archived. */
  weekdays: Weekday[];
}

export interface Habit {
  id: string;
  name: string;
  icon: HabitIcon;
  color: HabitColor;
  frequency: HabitFrequency;
  /** The form's selection. Applies only if `frequency` is 'weekdays'. */
  weekdays: Weekday[];
  archived: boolean;
  createdAt: number;
  sort: number;
  /** The day of creation, or the date of the earliest done log if that is earlier. */
  startDate: LocalDate;
  /** Oldest first. The first period starts on the day of creation, and also covers earlier days. */
  scheduleHistory: [SchedulePeriod, ...SchedulePeriod[]];
}

/** `habitId` and `date` are its identity. */
export interface HabitLog {
  habitId: string;
  date: LocalDate;
  done: boolean;
  /** True for an imported day that was skipped or not due: it counts as unscheduled. */
  skipped: boolean;
}

/** Returns a copy of `habits` in the user's order. */
export function sortHabits(habits: Habit[]): Habit[] {
  return [...habits].sort((a, b) => a.sort - b.sort);
}
