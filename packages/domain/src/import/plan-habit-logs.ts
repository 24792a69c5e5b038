import type { HabitDayStatus, HabitLog } from '../habit';
import { type DateRange, getWeekday, listDates, type LocalDate, type Weekday } from '../local-date';
import type { HabitSource } from './habit-source';
import type { MatchedHabit } from './match-habits';

interface SourceDay {
  date: LocalDate;
  status: HabitDayStatus;
  /** True if the file marks the day as done or skipped, and false if `status` is inferred. */
  isExplicit: boolean;
}

/**
 * Returns the logs to write for `range`. A missed day needs no log. From `ownStartDate` on, the
 * user tracks the habit in this app, so only explicit days of the file are added.
 */
export function planHabitLogs(
  { source, existingHabit, existingLogs }: MatchedHabit,
  weekdays: Weekday[],
  range: DateRange,
  ownStartDate: LocalDate,
): HabitLog[] {
  const habitId = existingHabit?.id ?? source.id;
  const existingLogsByDate = new Map(existingLogs.map((log) => [log.date, log]));
  return listSourceDays(source, weekdays, range)
    .filter(({ date, status, isExplicit }) => {
      const existingLog = existingLogsByDate.get(date);
      if (existingLog) {
        // A newer export supplies the days that an earlier import marked as skipped for lack of data.
        return existingLog.skipped && status !== 'unscheduled';
      }
      return isExplicit || (status === 'unscheduled' && date < ownStartDate);
    })
    .map(({ date, status }) => ({
      habitId,
      date,
      done: status === 'done',
      skipped: status === 'unscheduled',
    }));
}

function listSourceDays(source: HabitSource, weekdays: Weekday[], range: DateRange): SourceDay[] {
  const { logs, trackedUntil, repetitionCount, intervalDayCount } = source;
  const logsByDate = new Map(logs.map((log) => [log.date, log]));
  const dayCountPerRepetition = Math.floor(intervalDayCount / repetitionCount);
  let nextDueIndex = 0;
  return listDates(range).map((date, index) => {
    const log = logsByDate.get(date);
    if (log?.done) {
      nextDueIndex = index + dayCountPerRepetition;
      return { date, status: 'done', isExplicit: true };
    }
    if (log?.skipped) {
      return { date, status: 'unscheduled', isExplicit: true };
    }
    const isTracked = log !== undefined || (trackedUntil !== null && date <= trackedUntil);
    const isMissed = isTracked && index >= nextDueIndex && weekdays.includes(getWeekday(date));
    return { date, status: isMissed ? 'missed' : 'unscheduled', isExplicit: false };
  });
}
