import {
  assertColumn,
  type CsvTable,
  findCsvHeader,
  findFirstDelimiter,
  parseCsvTable,
  requireCsvHeader,
} from './csv-table';
import { decodeUtf8 } from './file-content';
import { ImportError } from './import-error';
import { LOOP_HABITS_PATH } from './import-format';
import type { SourceRecords } from './imported-diary';
import { convertLoopHabit } from './loop-habit';
import { deriveRecordId, toNameKey } from './record-name';
import { extractZipMembers } from './zip-archive';

/**
 * A habit's own file; group 1 is its position. The top-level Checkmarks.csv is not read, since
 * Loop does not quote the names in its header.
 */
const CHECKMARKS_PATH = /(?:^|\/)(\d{3})(?: [^/]*)?\/Checkmarks\.csv$/i;

export function readLoopArchive(bytes: Uint8Array): SourceRecords {
  const members = extractZipMembers(bytes, [LOOP_HABITS_PATH, CHECKMARKS_PATH]);
  let habitsText = '';
  const checkmarkTablesByPosition = new Map<number, CsvTable>();
  for (const [path, content] of Object.entries(members)) {
    const position = CHECKMARKS_PATH.exec(path)?.[1];
    if (position) {
      checkmarkTablesByPosition.set(Number(position), parseCheckmarkTable(decodeUtf8(content)));
    } else {
      habitsText = decodeUtf8(content);
    }
  }

  // Loop allows several habits with one name.
  const countsByNameKey = new Map<string, number>();
  const results = parseHabitRows(habitsText).map((row) => {
    const nameKey = toNameKey(row.name ?? '');
    const occurrence = (countsByNameKey.get(nameKey) ?? 0) + 1;
    countsByNameKey.set(nameKey, occurrence);
    // The export of a single habit lists the other habits too, without their checkmarks.
    const table = checkmarkTablesByPosition.get(Number(row.position)) ?? parseCheckmarkTable('');
    return convertLoopHabit(deriveRecordId(`loop${occurrence}`, nameKey), row, table);
  });
  return {
    habits: results.map(({ habit }) => habit),
    habitLogs: results.flatMap(({ logs }) => logs),
    habitNotes: results.flatMap(({ notes }) => notes),
    omissionCounts: {
      unreadableEntries: results.reduce((sum, result) => sum + result.unreadableRowCount, 0),
      amounts: results.filter(({ isNumeric }) => isNumeric).length,
    },
  };
}

/** Returns the rows of Habits.csv, ordered by position. */
function parseHabitRows(text: string): CsvTable['rows'] {
  const header = requireCsvHeader(
    text,
    (columns) => columns.includes('position') || columns.includes('name'),
  );
  assertColumn(header, 'Position');
  assertColumn(header, 'Name');
  const { rows, misalignedRowCount } = parseCsvTable(text, header);
  const validRows = rows.filter(({ position = '', name }) => name && /^\d+$/.test(position));
  const positionCount = new Set(validRows.map(({ position }) => Number(position))).size;
  if (positionCount < rows.length + misalignedRowCount) {
    throw new ImportError(
      'damagedFile',
      'each row of Habits.csv needs a Name and a unique Position',
    );
  }
  return rows.sort((a, b) => Number(a.position) - Number(b.position));
}

/** Before Loop 2.3.1, Checkmarks.csv has no header. */
function parseCheckmarkTable(text: string): CsvTable {
  const header = findCsvHeader(
    text,
    (columns) => columns.includes('date') && columns.includes('value'),
  );
  return parseCsvTable(
    text,
    header ?? { columns: ['date', 'value'], delimiter: findFirstDelimiter(text), dataOffset: 0 },
  );
}
