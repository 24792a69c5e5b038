import {
  applyHabitInput,
  createBlankHabitInput,
  createHabit,
  type Habit,
  type HabitInput,
} from '../habit';
import {
  addDays,
  countDaysBetween,
  type DateRange,
  DAYS_PER_WEEK,
  findDateRange,
  type LocalDate,
  toLocalInstant,
  type Weekday,
} from '../local-date';
import { type HabitSource, suggestWeekdays } from './habit-source';
import type { ImportChoices, ImportRecords } from './import-context';
import { ImportError } from './import-error';
import { type MatchedHabit, matchHabits } from './match-habits';
import { planHabitLogs } from './plan-habit-logs';
import { DEFAULT_HOUR } from './time-cell';

/** Each day of a history can need a log, however few rows the file has. 27 habits over 100 years fit. */
const MAX_HISTORY_DAY_COUNT = 1_000_000;

export function planHabits(
  sources: HabitSource[],
  weekdaysByHabitId: ImportChoices['weekdaysByHabitId'],
  existingRecords: ImportRecords,
  today: LocalDate,
): Pick<ImportRecords, 'habits' | 'habitLogs'> {
  const changes = matchHabits(sources, existingRecords)
    .filter(({ existingHabit, newDoneDayCount }) => !existingHabit || newDoneDayCount > 0)
    .map((match) => ({
      ...match,
      range: getHistoryRange(match.source, match.existingHabit, today),
      weekdays: weekdaysByHabitId.get(match.source.id) ?? getDefaultWeekdays(match),
    }));
  assertHistorySize(changes.map(({ range }) => range));

  const firstSort = Math.max(-1, ...existingRecords.habits.map(({ sort }) => sort)) + 1;
  return {
    habits: changes.flatMap(({ source, existingHabit, range, weekdays }, index) => {
      if (!existingHabit) {
        return [buildHabit(source, weekdays, range, firstSort + index, today)];
      }
      return range.start < existingHabit.startDate
        ? [{ ...existingHabit, startDate: range.start }]
        : [];
    }),
    habitLogs: changes.flatMap(({ range, weekdays, ...match }) =>
      planHabitLogs(match, weekdays, range, match.existingHabit?.startDate ?? today),
    ),
  };
}

function getDefaultWeekdays({ source, existingHabit }: MatchedHabit): Weekday[] {
  return existingHabit?.frequency === 'weekdays' ? existingHabit.weekdays : suggestWeekdays(source);
}

/** The history reaches today, except for a habit that is created as archived. */
function getHistoryRange(
  source: HabitSource,
  existingHabit: Habit | null,
  today: LocalDate,
): DateRange {
  const logRange = findDateRange(source.logs) ?? { start: today, end: today };
  return source.archived && !existingHabit ? logRange : { ...logRange, end: today };
}

function assertHistorySize(ranges: DateRange[]): void {
  const dayCount = ranges.reduce(
    (sum, { start, end }) => sum + countDaysBetween(start, end) + 1,
    0,
  );
  if (dayCount > MAX_HISTORY_DAY_COUNT) {
    throw new ImportError(
      'tooLarge',
      `habit histories must total at most ${MAX_HISTORY_DAY_COUNT} days, received ${dayCount}`,
    );
  }
}

/**
 * The habit is daily during its history, so that a done day counts on any weekday, and skipped
 * logs mark the days that were not due. `weekdays`, or the archiving, applies after the history.
 */
function buildHabit(
  source: HabitSource,
  weekdays: Weekday[],
  range: DateRange,
  sort: number,
  today: LocalDate,
): Habit {
  const dailyInput = { ...createBlankHabitInput(sort), name: source.name };
  const currentInput: HabitInput =
    weekdays.length < DAYS_PER_WEEK
      ? { ...dailyInput, frequency: 'weekdays', weekdays }
      : dailyInput;
  return applyHabitInput(
    createHabit(dailyInput, source.id, sort, toLocalInstant(range.start, DEFAULT_HOUR)),
    { ...currentInput, archived: source.archived },
    range.end < today ? addDays(range.end, 1) : today,
  );
}
