import type { Language, Weekday } from '@mood-habit-journal/domain';
import { LOCALES } from '../locales';
import type { PluralForms } from '../locales/locale';
import { fillPlaceholders } from './placeholders';

const ONE_DECIMAL = { minimumFractionDigits: 1, maximumFractionDigits: 1 };

export interface QuantityFormatter {
  formatInteger(value: number): string;
  formatDecimal(value: number): string;
  formatDays(dayCount: number): string;
  /** Returns the magnitude with its unit and direction: "0.8 points lower". */
  formatGap(gap: number): string;
  formatWeekday(weekday: Weekday): string;
}

// Constructing an Intl object costs more than the rest of a request.
const formattersByLanguage: Partial<Record<Language, QuantityFormatter>> = {};

export function getQuantityFormatter(language: Language): QuantityFormatter {
  return (formattersByLanguage[language] ??= createQuantityFormatter(language));
}

function createQuantityFormatter(language: Language): QuantityFormatter {
  const { days, points, higher, lower } = LOCALES[language].phrases;
  const formatPoints = createCountFormat(language, points, ONE_DECIMAL);
  const weekdayFormat = new Intl.DateTimeFormat(language, { weekday: 'long', timeZone: 'UTC' });
  return {
    formatInteger: new Intl.NumberFormat(language).format,
    formatDecimal: new Intl.NumberFormat(language, ONE_DECIMAL).format,
    formatDays: createCountFormat(language, days),
    formatGap: (gap) =>
      fillPlaceholders(gap > 0 ? higher : lower, { points: formatPoints(Math.abs(gap)) }),
    // 2023-01-01 was a Sunday.
    formatWeekday: (weekday) => weekdayFormat.format(Date.UTC(2023, 0, 1 + weekday)),
  };
}

function createCountFormat(
  language: Language,
  { other, one = other }: PluralForms,
  digitOptions?: typeof ONE_DECIMAL,
): (count: number) => string {
  const numberFormat = new Intl.NumberFormat(language, digitOptions);
  const pluralRules = new Intl.PluralRules(language, digitOptions);
  return (count) =>
    fillPlaceholders(pluralRules.select(count) === 'one' ? one : other, {
      count: numberFormat.format(count),
    });
}
