import type { Weekday } from '../local-date';
import type { MoodTag } from '../mood';
import type { UserRecords } from '../user-data';

export const ACTIVITY_KINDS = ['context', 'feeling', 'habit'] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];

/** The tables that an import reads and writes. */
export type ImportRecords = Pick<
  UserRecords,
  'moodEntries' | 'moodTags' | 'journalEntries' | 'habits' | 'habitLogs'
>;

export interface ImportContext {
  existingRecords: ImportRecords;
  /** Returns the name that the user sees, in the app's current language. */
  getTagLabel: (tag: MoodTag) => string;
  now: Date;
}

/** The user's changes to the defaults of the preview. */
export interface ImportChoices {
  kindsByActivityName: ReadonlyMap<string, ActivityKind>;
  weekdaysByHabitId: ReadonlyMap<string, Weekday[]>;
}

export const DEFAULT_IMPORT_CHOICES: ImportChoices = {
  kindsByActivityName: new Map(),
  weekdaysByHabitId: new Map(),
};
