import Papa from 'papaparse';
import { ImportError } from './import-error';

const DELIMITERS = [',', ';', '\t', '|'];

/** The header may follow title lines and empty lines. */
const HEADER_SEARCH_LINE_COUNT = 50;

/** Trimmed cells by normalized column name. */
export type CsvRow = Partial<Record<string, string>>;

/** Receives the normalized cells of one line. */
type HeaderPredicate = (columns: string[]) => boolean;

export interface CsvHeader {
  columns: string[];
  delimiter: string;
  /** Index in the text at which the data rows start. */
  dataOffset: number;
}

export interface CsvTable {
  rows: CsvRow[];
  /** Rows with more cells than columns. They are not in `rows`, since their cells may be shifted. */
  misalignedRowCount: number;
}

/** Returns the first line that satisfies `isHeader` with any delimiter, or null. */
export function findCsvHeader(text: string, isHeader: HeaderPredicate): CsvHeader | null {
  let dataOffset = 0;
  for (const line of text.split(/[\r\n]/, HEADER_SEARCH_LINE_COUNT)) {
    dataOffset += line.length + 1;
    for (const delimiter of DELIMITERS) {
      const columns = line.split(delimiter).map(normalizeColumnName);
      if (columns.length > 1 && isHeader(columns)) {
        return { columns, delimiter, dataOffset };
      }
    }
  }
  return null;
}

export function requireCsvHeader(text: string, isHeader: HeaderPredicate): CsvHeader {
  const header = findCsvHeader(text, isHeader);
  if (!header) {
    throw new ImportError('damagedFile', 'CSV has no header row');
  }
  return header;
}

export function assertColumn({ columns }: CsvHeader, columnName: string): void {
  if (!columns.includes(normalizeColumnName(columnName))) {
    throw new ImportError('missingColumn', `CSV header has no column "${columnName}"`, {
      value: columnName,
    });
  }
}

export function parseCsvTable(text: string, header: CsvHeader): CsvTable {
  const { columns, delimiter, dataOffset } = header;
  const cellRows = parseCsvCells(text.slice(dataOffset), delimiter);
  const rows = cellRows
    .filter((cells) => cells.slice(columns.length).every((cell) => cell.trim() === ''))
    .map((cells) => {
      const row: CsvRow = {};
      cells.forEach((cell, index) => {
        row[columns[index] ?? ''] ??= cell.trim();
      });
      return row;
    });
  return { rows, misalignedRowCount: cellRows.length - rows.length };
}

/** Returns the first delimiter in `text`, whose first cell must not contain one. */
export function findFirstDelimiter(text: string): string {
  return /[,;\t]/.exec(text)?.[0] ?? ',';
}

export function parseCsvCells(text: string, delimiter: string): string[][] {
  // Papa Parse supports one line ending per file, and reads a quote after a space as cell content.
  const paddedQuotedCell = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'gm');
  const normalizedText = text.replace(/\r\n?/g, '\n').replace(paddedQuotedCell, '$1$2').trimEnd();
  const { data, errors } = Papa.parse<string[]>(normalizedText, {
    delimiter,
    newline: '\n',
    skipEmptyLines: 'greedy',
  });
  const [error] = errors;
  if (error) {
    throw new ImportError('damagedFile', `CSV error ${error.code} at data row index ${error.row}`);
  }
  return data;
}

/** Maps `full_date`, `"Full Date"` and `FULL-DATE` to `fulldate`. */
function normalizeColumnName(cell: string): string {
  return cell.toLowerCase().replace(/[^a-z0-9]/g, '');
}
