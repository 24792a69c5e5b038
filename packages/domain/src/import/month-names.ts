import { MONTHS_PER_YEAR } from '../local-date';

/** No month name of one of these locales means a different month in another. */
const LOCALES = ['en', 'de', 'es', 'fr', 'pt', 'it', 'nl', 'pl', 'ru', 'sv', 'tr'];

/** Three or more letters, which excludes the "de" of "16 de octubre". */
const WORD = /[^\d\s.,/-]{3,}/g;

let monthNamesCache: { name: string; month: number }[] | undefined;

/** Returns the 1-based month whose full or abbreviated name `text` contains, or null. */
export function findMonth(text: string): number | null {
  const months = new Set(
    listWords(text).flatMap((word) =>
      getMonthNames()
        .filter(({ name }) => name.startsWith(word))
        .map(({ month }) => month),
    ),
  );
  const [month = null] = months;
  return months.size === 1 ? month : null;
}

function getMonthNames(): { name: string; month: number }[] {
  monthNamesCache ??= LOCALES.flatMap((locale) => {
    // With a day, the month takes the inflection that it has in a date ("7 września").
    const format = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'long' });
    return Array.from({ length: MONTHS_PER_YEAR }, (_, monthIndex) => ({
      name: listWords(format.format(new Date(2000, monthIndex, 15))).join(),
      month: monthIndex + 1,
    }));
  });
  return monthNamesCache;
}

function listWords(text: string): string[] {
  return text.normalize('NFC').toLowerCase().match(WORD) ?? [];
}
