import type { HabitLog } from '../habit';
import type { CsvRow, CsvTable } from './csv-table';
import { parseDateColumn } from './date-column';
import { ImportError } from './import-error';
import type { ImportedHabit, ImportedNote } from './imported-diary';
import { normalizeName } from './record-name';

const UNKNOWN = -1;
const NO = 0;
/** Not done, and not due under the habit's frequency. */
const YES_AUTO = 1;
const YES_MANUAL = 2;
const SKIP = 3;

/** Loop 2.3.1 replaced the numbers with these names. */
const VALUES_BY_NAME = new Map(Object.entries({ UNKNOWN, NO, YES_AUTO, YES_MANUAL, SKIP }));

/** The value of a numeric habit is its amount times this factor. */
const AMOUNT_FACTOR = 1000;

/** A spreadsheet saves `true` in its own language. */
const TRUE_CELL = /^(true|1|wahr|vrai|verdadero|verdadeiro)$/i;

interface LoopHabitRecords {
  habit: ImportedHabit;
  logs: HabitLog[];
  notes: ImportedNote[];
  isNumeric: boolean;
  unreadableRowCount: number;
}

/** Converts one row of Habits.csv and that habit's Checkmarks.csv. */
export function convertLoopHabit(
  id: string,
  habitRow: CsvRow,
  { rows, misalignedRowCount }: CsvTable,
): LoopHabitRecords {
  const habit: ImportedHabit = {
    id,
    name: normalizeName(habitRow.name ?? ''),
    repetitionCount: parseHabitNumber(habitRow.frequencynumerator ?? habitRow.numrepetitions) ?? 1,
    intervalDayCount: parseHabitNumber(habitRow.frequencydenominator ?? habitRow.interval) ?? 1,
    archived: TRUE_CELL.test(habitRow.archived ?? ''),
  };
  const dates = parseDateColumn(rows.map(({ date = '' }) => date));
  const checkmarks = rows.flatMap(({ value: cell = '', notes = '' }, index) => {
    const date = dates[index];
    const value = parseCheckmarkValue(cell);
    return date && value !== null ? [{ date, value, notes }] : [];
  });
  // Before Loop 2.3.1, Habits.csv has no type.
  const isNumeric = habitRow.type
    ? habitRow.type.toUpperCase() === 'NUMERICAL'
    : checkmarks.some(({ value }) => value > SKIP);
  const isDone = isNumeric
    ? createTargetPredicate(habitRow, habit)
    : (value: number): boolean => value === YES_MANUAL;

  const logsByDate = new Map<string, HabitLog>();
  for (const { date, value } of checkmarks) {
    if (value !== UNKNOWN) {
      const skipped = value === SKIP || value === YES_AUTO;
      logsByDate.set(date, { habitId: id, date, done: !skipped && isDone(value), skipped });
    }
  }
  return {
    habit,
    logs: [...logsByDate.values()],
    notes: checkmarks
      .filter(({ notes }) => notes !== '')
      .map(({ date, notes }) => ({ date, body: `${habit.name}: ${notes}` })),
    isNumeric,
    unreadableRowCount: misalignedRowCount + rows.length - checkmarks.length,
  };
}

/** Without a target for the single day, any amount above zero completes the day. */
function createTargetPredicate(
  habitRow: CsvRow,
  { intervalDayCount }: ImportedHabit,
): (value: number) => boolean {
  const target = parseHabitNumber(habitRow.targetvalue);
  if (target !== null && habitRow.targettype?.toUpperCase() === 'AT_MOST') {
    return (value) => value / AMOUNT_FACTOR <= target;
  }
  if (target && intervalDayCount === 1) {
    return (value) => value / AMOUNT_FACTOR >= target;
  }
  return (value) => value > 0;
}

/** Values are integers, so a separator before three digits is a spreadsheet's digit grouping. */
function parseCheckmarkValue(cell: string): number | null {
  return (
    VALUES_BY_NAME.get(cell.toUpperCase()) ?? parseNumber(cell.replace(/[.,'\s](?=\d{3})/g, ''))
  );
}

/** Returns null for an empty cell. An unreadable one would change every day of the habit, so it throws. */
function parseHabitNumber(cell = ''): number | null {
  const value = parseNumber(cell);
  if (value === null && cell !== '') {
    throw new ImportError('damagedFile', 'frequency and target in Habits.csv must be numbers');
  }
  return value;
}

/** Accepts the decimal comma of a spreadsheet. */
function parseNumber(cell: string): number | null {
  const value = Number(cell.normalize('NFKC').replace(',', '.'));
  return cell !== '' && Number.isFinite(value) ? value : null;
}
