import type { LocalDate } from '../local-date';
import { DATE_ORDERS, isImportableDate, parseDateCell } from './date-cell';
import { ImportError } from './import-error';

/** The date of each row, or null if its cell is unreadable. */
type DateColumn = (LocalDate | null)[];

/** No locale writes the month first with dots. */
const DOTTED_DATE = /^\d\d?\.\d\d?\.\d+/;

/**
 * Parses `cells` with the one order of day, month and year that fits all of them, and throws if
 * several orders fit. `contradictsRow` rules out an order through another column of the file.
 */
export function parseDateColumn(
  cells: string[],
  contradictsRow: (date: LocalDate, rowIndex: number) => boolean = () => false,
): DateColumn {
  if (cells.every(isImportableDate)) {
    return cells;
  }
  const columns = DATE_ORDERS.map((order) => cells.map((cell) => parseDateCell(cell, order)));
  const readableFlags = cells.map((_, index) => columns.some((dates) => dates[index] !== null));
  if (!readableFlags.includes(true)) {
    throw new ImportError('unreadableDates', 'no cell of the date column is a date', {
      value: cells[0],
    });
  }
  const completeColumns = preferColumns(columns, (dates) =>
    dates.every((date, index) => date !== null || !readableFlags[index]),
  );
  const [selectedColumn = [], ...otherColumns] = preferColumns(completeColumns, (dates) =>
    dates.every((date, index) => (date ? !contradictsRow(date, index) : !readableFlags[index])),
  );
  const isDayFirst = selectedColumn === columns[DATE_ORDERS.indexOf('dmy')];
  const ambiguousCell = cells.find(
    (cell, index) =>
      otherColumns.some((dates) => dates[index] !== selectedColumn[index]) &&
      !(isDayFirst && DOTTED_DATE.test(cell)),
  );
  if (ambiguousCell !== undefined) {
    throw new ImportError(
      'ambiguousDateOrder',
      `order of day and month is ambiguous in "${ambiguousCell}"`,
      { value: ambiguousCell },
    );
  }
  return selectedColumn;
}

/** Returns the `columns` that satisfy `predicate`, or all of them if none does. */
function preferColumns(
  columns: DateColumn[],
  predicate: (dates: DateColumn) => boolean,
): DateColumn[] {
  const matchingColumns = columns.filter(predicate);
  return matchingColumns.length > 0 ? matchingColumns : columns;
}
