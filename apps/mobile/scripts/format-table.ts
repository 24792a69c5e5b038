type Cell = string | number;

/** Returns a Markdown table with one column per key of `rows`. Numbers are right-aligned. */
export function formatTable<Row extends Record<keyof Row, Cell>>(rows: Row[]): string {
  const keys = Object.keys(rows[0] ?? {}) as (keyof Row & string)[];
  const columns = keys.map((key) => {
    const cells = rows.map((row): Cell => row[key]);
    const isNumeric = cells.every((cell) => typeof cell === 'number');
    const digitCount = cells.every(Number.isInteger) ? 0 : 2;
    const texts = cells.map((cell) => (typeof cell === 'number' ? cell.toFixed(digitCount) : cell));
    const width = Math.max(key.length, ...texts.map((text) => text.length));
    return [key, '-'.repeat(width), ...texts].map((text) =>
      isNumeric ? text.padStart(width) : text.padEnd(width),
    );
  });
  const [firstColumn = []] = columns;
  return firstColumn
    .map((_, lineIndex) => `| ${columns.map((column) => column[lineIndex]).join(' | ')} |`)
    .join('\n');
}
