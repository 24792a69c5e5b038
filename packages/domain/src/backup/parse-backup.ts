import * as v from 'valibot';
import { isImportFile } from '../import';
import type { Settings } from '../settings';
import { MAX_FILE_SIZE_BYTES, type UserData } from '../user-data';
import { assertIntegrity } from './assert-integrity';
import { BackupError } from './backup-error';
import { parseJsonFile } from './parse-json-file';
import { BACKUP_SCHEMA_VERSION } from './serialize-backup';
import {
  type BackupTable,
  challengeTable,
  habitLogTable,
  habitTable,
  healthDayTable,
  insightTable,
  journalEntryTable,
  moodEntryTable,
  moodTagTable,
  settingsTable,
} from './tables';

const documentSchema = v.looseObject({
  schema_version: v.pipe(v.number(), v.integer(), v.minValue(1)),
});
type BackupDocument = v.InferOutput<typeof documentSchema>;

/** Throws a `BackupError` if a file of `sizeBytes` must not be read. */
export function assertBackupSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new BackupError({ code: 'tooLarge', sizeBytes });
  }
}

/** Returns the validated content of a backup file, or throws a `BackupError`. */
export function parseBackup(bytes: Uint8Array): UserData {
  const document = parseDocument(bytes);
  if (document.schema_version > BACKUP_SCHEMA_VERSION) {
    throw new BackupError({ code: 'newerVersion', schemaVersion: document.schema_version });
  }
  const userData: UserData = {
    moodEntries: parseRows(document, moodEntryTable),
    moodTags: parseRows(document, moodTagTable),
    habits: parseRows(document, habitTable),
    habitLogs: parseRows(document, habitLogTable),
    journalEntries: parseRows(document, journalEntryTable),
    insights: parseRows(document, insightTable),
    challenges: parseRows(document, challengeTable),
    healthDays: parseRows(document, healthDayTable),
    settings: parseSettings(document),
  };
  assertIntegrity(userData);
  return userData;
}

function parseDocument(bytes: Uint8Array): BackupDocument {
  if (isImportFile(bytes)) {
    throw new BackupError({ code: 'otherApp' });
  }
  const json = parseJsonFile(bytes);
  if (!v.is(documentSchema, json)) {
    throw new BackupError({ code: 'notBackup' });
  }
  return json;
}

function parseRows<Entity>(document: BackupDocument, table: BackupTable<Entity>): Entity[] {
  const rows = document[table.name];
  // A missing table is an error, not an empty one: restoring it would delete the user's records.
  if (!Array.isArray(rows)) {
    throw new BackupError({ code: 'invalidTable', table: table.name });
  }
  const parseRow = v.safeParser(table.rowSchema, { abortEarly: true });
  return rows.map((row: unknown, index) => {
    const result = parseRow(row);
    if (!result.success) {
      const column = v.getDotPath(result.issues[0]);
      throw new BackupError({
        code: 'invalidRecord',
        table: table.name,
        rowNumber: index + 1,
        column,
      });
    }
    return result.output;
  });
}

function parseSettings(document: BackupDocument): Settings {
  const result = v.safeParse(settingsTable.rowSchema, document[settingsTable.name]);
  if (!result.success) {
    throw new BackupError({ code: 'invalidTable', table: settingsTable.name });
  }
  return result.output;
}
