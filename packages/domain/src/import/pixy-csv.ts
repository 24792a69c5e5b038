import { countDaysBetween, isLocalDate } from '../local-date';
import { assertColumn, parseCsvTable, requireCsvHeader } from './csv-table';
import { parseDateColumn } from './date-column';
import { decodeUtf8 } from './file-content';
import { isPixyHeader } from './import-format';
import type { SourceRecords } from './imported-diary';
import { convertPixyItems, type PixyItem } from './pixy-entry';
import { splitNames } from './record-name';

export function readPixyCsv(bytes: Uint8Array): SourceRecords {
  const text = decodeUtf8(bytes);
  const header = requireCsvHeader(text, isPixyHeader);
  assertColumn(header, 'date');
  assertColumn(header, 'rating');
  const { rows, misalignedRowCount } = parseCsvTable(text, header);
  const dates = parseDateColumn(
    rows.map(({ date = '' }) => date),
    (date, rowIndex) => {
      // The UTC day of `date_time` is at most one day from the local day.
      const utcDate = rows[rowIndex]?.datetime?.slice(0, 10) ?? '';
      return isLocalDate(utcDate) && Math.abs(countDaysBetween(utcDate, date)) > 1;
    },
  );

  const items = rows.flatMap((row, index): PixyItem[] => {
    const { datetime = '', rating = '', emotions = '', tags = '', note = '' } = row;
    const date = dates[index];
    if (!date || rating === '') {
      return [];
    }
    return [
      {
        date,
        dateTime: datetime,
        rating,
        message: removeFormulaEscape(note),
        emotions: splitNames(emotions, ';'),
        tagTitles: splitNames(removeFormulaEscape(tags), ';'),
      },
    ];
  });
  return {
    entries: convertPixyItems(items),
    omissionCounts: {
      unreadableEntries: misalignedRowCount + rows.length - items.length,
      extraFields: rows.filter((row) => row.sleepquality || row.menstruationflow).length,
    },
  };
}

/** Pixy puts an apostrophe before a cell that a spreadsheet would evaluate. */
function removeFormulaEscape(cell: string): string {
  return cell.replace(/^'(?=[=+@\t\n-])/, '');
}
