import { MINUTES_PER_HOUR } from '../local-date';

/** The local hour of a record whose file gives no time. */
export const DEFAULT_HOUR = 12;

const MORNING_MARKER = /a\.?\s?m|午前|上午|오전/i;
const AFTERNOON_MARKER = /p\.?\s?m|午後|下午|오후/i;

/** Returns the minutes after midnight of a 12-hour or 24-hour time, or null if it is unreadable. */
export function parseTimeCell(cell: string): number | null {
  const match = /\b([01]?\d|2[0-3])[:.]([0-5]\d)/.exec(cell);
  if (!match) {
    return null;
  }
  const hour = Number(match[1]);
  const minute = Number(match[2]);
  if (AFTERNOON_MARKER.test(cell)) {
    return ((hour % 12) + 12) * MINUTES_PER_HOUR + minute;
  }
  return (MORNING_MARKER.test(cell) ? hour % 12 : hour) * MINUTES_PER_HOUR + minute;
}
