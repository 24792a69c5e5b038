import {
  getHabitDayStatus,
  getReadOnlyHabitIds,
  type Habit,
  type HabitDayStatus,
  type HabitLog,
  indexHabitLogs,
} from '../habit';
import { type HealthDay, SLEEP_MINUTES_THRESHOLD } from '../health';
import type { LocalDate } from '../local-date';

/**
 * Returns the dates on which at least one habit was scheduled and every scheduled habit was done.
 * Read-only habits are excluded. An archived habit counts on the days before it was archived.
 */
export function listAllHabitsDoneDates(
  habits: Habit[],
  logs: HabitLog[],
  isPaid: boolean,
): LocalDate[] {
  const readOnlyIds = getReadOnlyHabitIds(habits, isPaid);
  const requiredHabits = habits.filter((habit) => !readOnlyIds.has(habit.id));
  const logsByDate = indexHabitLogs(logs);
  const hasStatus = (date: LocalDate, status: HabitDayStatus): boolean =>
    requiredHabits.some(
      (habit) => getHabitDayStatus(habit, date, logsByDate.get(date)?.get(habit.id)) === status,
    );
  return [...logsByDate.keys()]
    .filter((date) => !hasStatus(date, 'missed') && hasStatus(date, 'done'))
    .sort();
}

export function listSleepGoalDates(healthDays: HealthDay[]): LocalDate[] {
  return healthDays
    .filter(({ sleepMinutes }) => sleepMinutes !== null && sleepMinutes >= SLEEP_MINUTES_THRESHOLD)
    .map((healthDay) => healthDay.date);
}

/** Requires `sleepMinutes` on one of `recentHealthDays`, since the user may have granted only steps. */
export function canStartSleepChallenge(
  isHealthEnabled: boolean,
  recentHealthDays: HealthDay[],
): boolean {
  return isHealthEnabled && recentHealthDays.some(({ sleepMinutes }) => sleepMinutes !== null);
}
