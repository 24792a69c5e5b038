import type { ImportContext, ImportRecords } from '../src/import';
import { toLocalInstant } from '../src/local-date';

export const EMPTY_IMPORT_RECORDS: ImportRecords = {
  moodEntries: [],
  moodTags: [],
  journalEntries: [],
  habits: [],
  habitLogs: [],
};

/** The default `today` is a Monday. */
export function buildImportContext(
  records: Partial<ImportRecords> = {},
  today = '2025-06-16',
): ImportContext {
  return {
    existingRecords: { ...EMPTY_IMPORT_RECORDS, ...records },
    getTagLabel: (tag) => tag.customLabel ?? tag.key,
    now: toLocalInstant(today, 12),
  };
}
