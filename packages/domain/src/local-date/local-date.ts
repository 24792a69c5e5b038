import { MS_PER_DAY } from './time-units';

/** A calendar day as `YYYY-MM-DD`, with no time zone. String order equals chronological order. */
export type LocalDate = string;

/** 0 is Sunday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export type Weekday = (typeof WEEKDAYS)[number];

const LOCAL_DATE_PATTERN = /^[1-9]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

/** Builds a date from a 1-based `month`. Out-of-range values carry over, as in `Date.UTC`. */
export function createLocalDate(year: number, month: number, day: number): LocalDate {
  return fromEpochDay(Date.UTC(year, month - 1, day) / MS_PER_DAY);
}

/** Returns the calendar day of `instant` in the device's current time zone. */
export function toLocalDate(instant: Date): LocalDate {
  return createLocalDate(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

/** Returns the instant at which the device's wall clock shows `hour`:`minute` on `date`. */
export function toLocalInstant(date: LocalDate, hour = 0, minute = 0): Date {
  const { year, month, day } = getDateParts(date);
  return new Date(year, month - 1, day, hour, minute);
}

/** Returns whether `text` is a `YYYY-MM-DD` date that exists in the calendar. */
export function isLocalDate(text: string): boolean {
  if (!LOCAL_DATE_PATTERN.test(text)) {
    return false;
  }
  const { year, month, day } = getDateParts(text);
  // Every month has 28 days, so only a later day needs the slower calendar check.
  return day <= 28 || createLocalDate(year, month, day) === text;
}

/** `month` is 1-based. */
export function getDateParts(date: LocalDate): { year: number; month: number; day: number } {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8)),
  };
}

/** Returns the number of days since 1970-01-01. `Date.parse` reads a date-only string as UTC. */
export function toEpochDay(date: LocalDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function fromEpochDay(epochDay: number): LocalDate {
  return new Date(epochDay * MS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Returns `end` minus `start` in days. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return toEpochDay(end) - toEpochDay(start);
}

export function getWeekday(date: LocalDate): Weekday {
  return new Date(date).getUTCDay() as Weekday;
}
