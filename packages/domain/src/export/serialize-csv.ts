import Papa from 'papaparse';

// Without a byte order mark, Excel decodes a CSV file with the system code page.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa Parse's default pattern misses cells that contain a line break.
const FORMULA_PREFIX = /^[=+\-@\t\r]/;
const LIST_SEPARATOR = ' | ';

/** Returns RFC 4180 text. A cell that a spreadsheet would evaluate is prefixed with `'`. */
export function serializeCsv(columnNames: string[], rows: unknown[][]): string {
  const cellRows = rows.map((row) => row.map(formatCell));
  const text = Papa.unparse([columnNames, ...cellRows], {
    escapeFormulae: FORMULA_PREFIX,
    // Some spreadsheets split at semicolons and tabs as well as commas.
    quotes: (cell) => typeof cell === 'string' && /[;\t]/.test(cell),
  });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}

function formatCell(value: unknown): unknown {
  if (!Array.isArray(value)) {
    return value;
  }
  const hasNestedValues = value.some((item) => typeof item === 'object');
  return hasNestedValues ? JSON.stringify(value) : value.join(LIST_SEPARATOR);
}
