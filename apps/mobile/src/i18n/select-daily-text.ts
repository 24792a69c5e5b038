import { type LocalDate, toEpochDay } from '@mood-habit-journal/domain';

/** Cycles through the values of a translation section, one a day. */
export function selectDailyText(section: Record<number, string>, date: LocalDate): string {
  const texts = Object.values(section);
  return texts.at(toEpochDay(date) % texts.length) ?? '';
}
