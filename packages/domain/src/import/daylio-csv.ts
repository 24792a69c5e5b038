import { getDateParts, type LocalDate } from '../local-date';
import {
  assertColumn,
  type CsvHeader,
  type CsvRow,
  findCsvHeader,
  findFirstDelimiter,
  parseCsvCells,
  parseCsvTable,
} from './csv-table';
import { parseDateCell } from './date-cell';
import { parseDateColumn } from './date-column';
import { getDefaultMoodScores } from './daylio-moods';
import { formatDaylioNote } from './daylio-note';
import { decodeUtf8 } from './file-content';
import { isDaylioHeader } from './import-format';
import type { SourceEntry, SourceRecords } from './imported-diary';
import { findMonth } from './month-names';
import { normalizeName, splitNames, toNameKey } from './record-name';
import { parseTimeCell } from './time-cell';

const LEADING_COLUMNS = ['fulldate', 'date', 'weekday', 'time', 'mood', 'activities'];

/** Each Daylio version added its new column in front of the previous ones. */
const TRAILING_COLUMNS = ['scales', 'notetitle', 'note'];

export function readDaylioCsv(bytes: Uint8Array): SourceRecords {
  const text = decodeUtf8(bytes);
  const header = findCsvHeader(text, isDaylioHeader) ?? inferHeader(text);
  assertColumn(header, 'mood');
  const { rows, misalignedRowCount } = parseCsvTable(text, header);
  const dates = parseDates(rows, header);
  const moodKeys = rows.map(({ mood = '' }) => toNameKey(mood));
  const defaultScores = getDefaultMoodScores(new Set(moodKeys));

  const entries = rows.flatMap((row, index): SourceEntry[] => {
    const { time = '', mood = '', activities = '', notetitle = '', note = '' } = row;
    const date = dates[index];
    if (!date || mood === '') {
      return [];
    }
    return [
      {
        date,
        minuteOfDay: parseTimeCell(time),
        moodName: normalizeName(mood),
        score: defaultScores.get(toNameKey(mood)) ?? null,
        activityNames: splitNames(activities, '|'),
        feelingNames: [],
        note: formatDaylioNote(notetitle, note),
      },
    ];
  });
  return {
    // Daylio lists the newest entry first.
    entries: entries.reverse(),
    omissionCounts: {
      unreadableEntries: misalignedRowCount + rows.length - entries.length,
      extraFields: rows.filter((row) => row.scales).length,
    },
  };
}

/** Derives the columns of a file without a header from the cell count of its first row. */
function inferHeader(text: string): CsvHeader {
  const delimiter = findFirstDelimiter(text);
  const [firstCells = []] = parseCsvCells(text, delimiter);
  const trailingColumnCount = Math.max(firstCells.length - LEADING_COLUMNS.length, 1);
  const columns = [...LEADING_COLUMNS, ...TRAILING_COLUMNS.slice(-trailingColumnCount)];
  return { columns, delimiter, dataOffset: 0 };
}

function parseDates(rows: CsvRow[], header: CsvHeader): (LocalDate | null)[] {
  if (header.columns.includes('year') && !header.columns.includes('fulldate')) {
    assertColumn(header, 'date');
    return parseDateColumn(
      rows.map(
        ({ year = '', date = '' }) =>
          parseDayOfYear(Number.parseInt(year, 10), date) ?? `${date} ${year}`,
      ),
    );
  }
  assertColumn(header, 'full_date');
  return parseDateColumn(
    rows.map(({ fulldate = '' }) => fulldate),
    (date, rowIndex) => {
      const namedDate = parseDayOfYear(getDateParts(date).year, rows[rowIndex]?.date ?? '');
      return namedDate !== null && namedDate !== date;
    },
  );
}

/** Parses the `date` column, which has a day and a named month: "June 22", "6月22日". */
function parseDayOfYear(year: number, cell: string): LocalDate | null {
  const hasNamedMonth = /[月월]/.test(cell) || findMonth(cell) !== null;
  return hasNamedMonth ? parseDateCell(`${year} ${cell}`, 'ymd') : null;
}
