import {
  addDays,
  type Language,
  type LocalDate,
  type Weekday,
  WEEKDAYS,
} from '@mood-habit-journal/domain';

const DATE_STYLES = {
  /** Thursday, January 7 */
  weekdayAndDate: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Thu, Jan 7, 2027 */
  full: { weekday: 'short', year: 'numeric', month: 'short', day: 'numeric' },
  /** Jan 7, 2027 */
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  /** Jan 7 */
  monthAndDay: { month: 'short', day: 'numeric' },
  monthAndYear: { year: 'numeric', month: 'long' },
  month: { month: 'long' },
  monthShort: { month: 'short' },
  monthNarrow: { month: 'narrow' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const NUMBER_STYLES = {
  integer: { maximumFractionDigits: 0 },
  decimal: { minimumFractionDigits: 1, maximumFractionDigits: 1 },
  /** Takes a ratio from 0 to 1. */
  percent: { style: 'percent' },
} satisfies Record<string, Intl.NumberFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;
type NumberStyle = keyof typeof NUMBER_STYLES;

/** Displayed instead of a number that is unknown. */
export const MISSING_VALUE = '–';

const REFERENCE_SUNDAY = '2023-01-01';
const MONDAY_FIRST_LANGUAGES: Language[] = ['zh', 'de', 'es', 'fr'];

/** Formats dates and numbers for one language. It caches Intl objects, which are slow to create. */
export class Formatter {
  /** The seven weekdays in the order of the language's calendars. */
  readonly orderedWeekdays: readonly Weekday[];
  private readonly dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
  private readonly numberFormats: Partial<Record<NumberStyle, Intl.NumberFormat>> = {};

  constructor(private readonly language: Language) {
    this.orderedWeekdays = MONDAY_FIRST_LANGUAGES.includes(language)
      ? [1, 2, 3, 4, 5, 6, 0]
      : WEEKDAYS;
  }

  formatDate(date: LocalDate, style: DateStyle): string {
    return this.getDateFormat(style).format(new Date(date));
  }

  formatWeekday(
    weekday: Weekday,
    style: Extract<DateStyle, 'weekday' | 'weekdayShort' | 'weekdayNarrow'> = 'weekday',
  ): string {
    return this.formatDate(addDays(REFERENCE_SUNDAY, weekday), style);
  }

  /** `time` is `HH:MM`. */
  formatTime(time: string): string {
    return this.getDateFormat('time').format(new Date(`${REFERENCE_SUNDAY}T${time}:00Z`));
  }

  formatNumber(value: number, style: NumberStyle = 'integer'): string {
    this.numberFormats[style] ??= new Intl.NumberFormat(this.language, NUMBER_STYLES[style]);
    return this.numberFormats[style].format(value);
  }

  /** Formats a rounded gap as "+2.1", "-0.4" or "0.0". Hermes on iOS ignores `signDisplay`. */
  formatGap(gap: number): string {
    const magnitude = this.formatNumber(Math.abs(gap), 'decimal');
    const sign = gap > 0 ? '+' : '-';
    return gap === 0 ? magnitude : sign + magnitude;
  }

  private getDateFormat(style: DateStyle): Intl.DateTimeFormat {
    this.dateFormats[style] ??= new Intl.DateTimeFormat(this.language, {
      ...DATE_STYLES[style],
      timeZone: 'UTC',
    });
    return this.dateFormats[style];
  }
}
