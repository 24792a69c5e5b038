import type { DatedScore } from '../analysis';
import {
  addDays,
  countDaysBetween,
  type DateRange,
  getTrailingRange,
  listDates,
  type LocalDate,
} from '../local-date';

export const HELPLINE_URL = 'https://findahelpline.com';

const LOWEST_SCORE = 1;
const LOW_DAY_COUNT = 3;
const MIN_INTERVAL_DAY_COUNT = 14;

export interface SupportCardState {
  shownOn: LocalDate;
  isDismissed: boolean;
}

/** Returns the days whose scores `shouldShowSupportCard` reads. */
export function getSupportCardRange(today: LocalDate): DateRange {
  return getTrailingRange(today, LOW_DAY_COUNT + 1);
}

/** Once shown, the card stays until it is dismissed or the day ends. */
export function shouldShowSupportCard(
  days: DatedScore[],
  state: SupportCardState | null,
  today: LocalDate,
): boolean {
  const lowDates = days.filter(({ score }) => score === LOWEST_SCORE).map(({ date }) => date);
  const hasLowStreak = [today, addDays(today, -1)].some((end) =>
    listDates(getTrailingRange(end, LOW_DAY_COUNT)).every((date) => lowDates.includes(date)),
  );
  if (!hasLowStreak || !state) {
    return hasLowStreak;
  }
  // `state.shownOn` is after `today` if the clock was set back.
  return state.shownOn === today
    ? !state.isDismissed
    : Math.abs(countDaysBetween(state.shownOn, today)) >= MIN_INTERVAL_DAY_COUNT;
}
