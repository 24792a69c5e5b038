import type { LocalDate } from '../local-date';
import type { HabitLog } from './habit';

/** Returns `logs` keyed by date, and then by habit id. */
export function indexHabitLogs(logs: HabitLog[]): Map<LocalDate, Map<string, HabitLog>> {
  const logsByDate = new Map<LocalDate, Map<string, HabitLog>>();
  for (const log of logs) {
    const logsByHabitId = logsByDate.get(log.date) ?? new Map<string, HabitLog>();
    logsByDate.set(log.date, logsByHabitId.set(log.habitId, log));
  }
  return logsByDate;
}
