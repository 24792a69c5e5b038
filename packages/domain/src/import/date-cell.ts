import { addDays, isLocalDate, type LocalDate } from '../local-date';
import { findMonth } from './month-names';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
type DateOrder = (typeof DATE_ORDERS)[number];

const MIN_DATE = '1900-01-01';

/** Spreadsheets store a date as the number of days since this one. */
const SPREADSHEET_EPOCH = '1899-12-30';

const TIME_SUFFIX = /[T\s]\d\d?:\d\d.*/i;

export function isImportableDate(text: string): boolean {
  return text >= MIN_DATE && isLocalDate(text);
}

/** Returns null if the calendar has no such day. A two-digit `year` is in the 21st century. */
export function buildDate(year: string, month: string, day: string): LocalDate | null {
  const fullYear = year.length === 2 ? `20${year}` : year;
  const date = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isImportableDate(date) ? date : null;
}

/** Returns the date in `cell`, or null. `order` applies only if the spelling does not fix the order. */
export function parseDateCell(cell: string, order: DateOrder): LocalDate | null {
  const text = cell.replace(TIME_SUFFIX, '').replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  if (/^\d{5}([.,]\d+)?$/.test(text)) {
    return addDays(SPREADSHEET_EPOCH, Number.parseInt(text, 10));
  }
  const [first, second, third, ...extraNumbers] = text.match(/\d+/g) ?? [];
  if (!first || !second || extraNumbers.length > 0) {
    return null;
  }
  const isYearFirst = first.length === 4;
  if (!third) {
    const month = findMonth(text);
    const [year, day] = isYearFirst ? [first, second] : [second, first];
    return month === null ? null : buildDate(year, String(month), day);
  }
  if (isYearFirst || order === 'ymd') {
    return buildDate(first, second, third);
  }
  return order === 'dmy' ? buildDate(third, second, first) : buildDate(third, first, second);
}
