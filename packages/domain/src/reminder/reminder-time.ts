export const MAX_REMINDER_COUNT = 3;

const SUGGESTED_REMINDER_TIMES = ['21:00', '09:00', '13:00'];

export interface TimeOfDay {
  hour: number;
  minute: number;
}

/** `time` is `HH:MM`. */
export function parseReminderTime(time: string): TimeOfDay {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

/** Returns `HH:MM`. */
export function serializeReminderTime({ hour, minute }: TimeOfDay): string {
  return [hour, minute].map((value) => String(value).padStart(2, '0')).join(':');
}

/** Returns `times` in ascending order, without duplicates. */
export function normalizeReminderTimes(times: string[]): string[] {
  return [...new Set(times)].sort();
}

/** Returns the initial time of a new reminder, or undefined if `times` holds `maxCount` already. */
export function suggestReminderTime(times: string[], maxCount: number): string | undefined {
  return times.length < maxCount
    ? SUGGESTED_REMINDER_TIMES.find((time) => !times.includes(time))
    : undefined;
}
