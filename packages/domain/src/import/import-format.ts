import { findCsvHeader } from './csv-table';
import { ImportError } from './import-error';
import { hasZipSignature, listZipPaths } from './zip-archive';

export type ImportFormat = 'daylioCsv' | 'daylioBackup' | 'loopArchive' | 'pixyJson' | 'pixyCsv';

export const DAYLIO_PAYLOAD_PATH = /(^|\/)backup\.daylio$/i;
/** Case-sensitive, since the CSV export of this app has a habits.csv. */
export const LOOP_HABITS_PATH = /(^|\/)Habits\.csv$/;

/** Text formats are recognized from a prefix of this length. */
const PREFIX_BYTE_COUNT = 65_536;

/** An ISO date, two more cells and a time: a Daylio row whose header was removed. */
const DAYLIO_DATA_ROW = /^"?\d{4}-\d\d-\d\d"?([,;\t])(?:[^,;\t\n]*\1){2}"?\d\d?:\d\d/;

/** Returns whether `bytes` look like a Daylio, Loop or Pixy file. */
export function isImportFile(bytes: Uint8Array): boolean {
  try {
    detectImportFormat(bytes);
    return true;
  } catch {
    return false;
  }
}

/** Throws an `ImportError` that names the cause if `bytes` have no supported format. */
export function detectImportFormat(bytes: Uint8Array): ImportFormat {
  return hasZipSignature(bytes) ? detectArchiveFormat(bytes) : detectTextFormat(bytes);
}

export function isDaylioHeader(columns: string[]): boolean {
  return (
    columns.includes('fulldate') ||
    ['year', 'mood', 'activities'].filter((name) => columns.includes(name)).length > 1
  );
}

export function isPixyHeader(columns: string[]): boolean {
  return (
    ['date', 'datetime', 'rating', 'emotions'].filter((name) => columns.includes(name)).length > 2
  );
}

function detectArchiveFormat(bytes: Uint8Array): ImportFormat {
  const paths = listZipPaths(bytes);
  if (paths.some((path) => DAYLIO_PAYLOAD_PATH.test(path))) {
    return 'daylioBackup';
  }
  if (paths.some((path) => LOOP_HABITS_PATH.test(path))) {
    return 'loopArchive';
  }
  throw new ImportError('unknownFormat', 'zip archive has neither backup.daylio nor Habits.csv');
}

function detectTextFormat(bytes: Uint8Array): ImportFormat {
  const prefix = new TextDecoder().decode(bytes.subarray(0, PREFIX_BYTE_COUNT)).trimStart();
  if (prefix === '') {
    throw new ImportError('noEntries', 'file is empty');
  }
  if (prefix.startsWith('{')) {
    return detectJsonFormat(prefix);
  }
  // Base64 of `{"`: the backup's payload without its archive.
  if (prefix.startsWith('eyJ')) {
    return 'daylioBackup';
  }
  if (DAYLIO_DATA_ROW.test(prefix) || findCsvHeader(prefix, isDaylioHeader)) {
    return 'daylioCsv';
  }
  if (findCsvHeader(prefix, isPixyHeader)) {
    return 'pixyCsv';
  }
  if (prefix.startsWith('SQLite format 3')) {
    throw new ImportError('databaseFile', 'file is a SQLite database, expected a CSV export');
  }
  // In UTF-16, every second byte of an ASCII word is zero.
  if (/^\ufffd{0,2}\0?(?:[^\0]\0){8}/.test(prefix)) {
    throw new ImportError('notUtf8', 'text encoding must be UTF-8, received UTF-16');
  }
  throw new ImportError('unknownFormat', 'file has no Daylio, Loop or Pixy header');
}

function detectJsonFormat(prefix: string): ImportFormat {
  if (/"schema_version"\s*:/.test(prefix)) {
    throw new ImportError('ownBackup', 'JSON has a schema_version: it is a backup of this app');
  }
  if (/"items"\s*:/.test(prefix) && /"(rating|settings)"\s*:/.test(prefix)) {
    return 'pixyJson';
  }
  throw new ImportError('unknownFormat', 'JSON has no Pixy items');
}
