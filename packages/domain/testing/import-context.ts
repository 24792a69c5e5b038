import { type ImportChoices, type ImportContext, type ImportRecords, toLocalInstant } from '../src';

export const EMPTY_IMPORT_RECORDS: ImportRecords = {
  moodEntries: [],
  moodTags: [],
  journalEntries: [],
  habits: [],
  habitLogs: [],
};

export const DEFAULT_IMPORT_CHOICES: ImportChoices = {
  kindsByActivityName: new Map(),
  weekdaysByHabitId: new Map(),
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
