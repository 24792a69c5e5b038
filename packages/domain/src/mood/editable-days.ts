import { type DateRange, getTrailingRange, type LocalDate } from '../local-date';

const EDITABLE_PAST_DAY_COUNT = 7;

/** Before this local hour, Today offers to log yesterday. */
export const LATE_NIGHT_END_HOUR = 4;

/** Returns the days whose mood and habits can be changed. */
export function getEditableRange(today: LocalDate): DateRange {
  return getTrailingRange(today, EDITABLE_PAST_DAY_COUNT + 1);
}
