import type { HabitLog } from '../habit';
import type { JournalEntry } from '../journal';
import type { LocalDate } from '../local-date';
import type { CheckIn, MoodScore, TagKind } from '../mood';
import type { ImportFormat } from './import-format';

export const OMISSION_KINDS = [
  'existingMoodDays',
  'existingJournalDays',
  'futureDays',
  'unreadableEntries',
  'photos',
  'goals',
  'extraFields',
  'amounts',
] as const;

/** Content of the file that is not imported. `extraFields` counts entries; `amounts` counts habits. */
export type OmissionCounts = Partial<Record<(typeof OMISSION_KINDS)[number], number>>;

export interface ImportedHabit {
  /** Derived from the name, so that it is equal in every export of the same diary. */
  id: string;
  name: string;
  /** The habit is due `repetitionCount` times in `intervalDayCount` days. */
  repetitionCount: number;
  intervalDayCount: number;
  archived: boolean;
}

export type ImportedNote = Pick<JournalEntry, 'date' | 'body'>;

/** One entry of the other app. A date can have several. */
export interface SourceEntry {
  date: LocalDate;
  /** Local minutes after midnight, or null if the file gives no local time. */
  minuteOfDay: number | null;
  moodName: string;
  /** Null if the file does not determine the score of `moodName`. */
  score: MoodScore | null;
  activityNames: string[];
  feelingNames: string[];
  note: string;
}

/** What the reader of one format returns. */
export interface SourceRecords {
  entries?: SourceEntry[];
  habits?: ImportedHabit[];
  habitLogs?: HabitLog[];
  habitNotes?: ImportedNote[];
  omissionCounts: OmissionCounts;
}

export interface ImportedActivity {
  name: string;
  kind: TagKind;
  dayCount: number;
}

/** `tags` holds `ImportedActivity.name` values, not tag keys. */
export interface ImportedMoodEntry extends CheckIn {
  /** The local time of the day's first entry, in minutes after midnight. */
  minuteOfDay: number | null;
}

/** The content of a file. `moodEntries` and `journalEntries` have one item a date, oldest first. */
export interface ImportedDiary {
  format: ImportFormat;
  moodEntries: ImportedMoodEntry[];
  journalEntries: ImportedNote[];
  /** Most used first. */
  activities: ImportedActivity[];
  habits: ImportedHabit[];
  habitLogs: HabitLog[];
  /** Names without a score, most used first. Their entries are not part of any mean. */
  unknownMoodNames: string[];
  omissionCounts: OmissionCounts;
}
