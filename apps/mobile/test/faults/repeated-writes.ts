import {
  addDays,
  DEFAULT_IMPORT_CHOICES,
  listDates,
  parseImportFile,
} from '@mood-habit-journal/domain';
import {
  buildHabit,
  buildHabitLog,
  buildJournalEntry,
  buildMoodEntry,
  buildUserData,
} from '@mood-habit-journal/domain/testing';
import type { Database } from '../../src/database/database';
import { importDiary } from '../../src/database/import-records';
import { saveJournalEntry } from '../../src/database/journal-entries';
import { saveMoodEntry } from '../../src/database/mood-entries';
import { restoreUserData } from '../../src/database/user-data';

const NOW = new Date('2027-01-06T12:00');
const START_DATE = '1990-01-01';
/** Large enough that an import or a restore yields to the event loop inside its transaction. */
const FILE_DAY_COUNT = 200;

interface RepeatedWrite {
  /** `version` starts at 1 and increases by 1 with each call. */
  writeVersion(database: Database, version: number): Promise<void>;
  /** One expression per written table: the version that the table holds, or 0 if it is empty. */
  versionExpressions: string[];
}

export const REPEATED_WRITES = {
  checkIn: {
    writeVersion: (database, version) =>
      saveMoodEntry(database, { date: addDays(START_DATE, version), score: 4, tags: [] }, NOW),
    versionExpressions: ['count(*) from mood_entries'],
  },
  autosave: {
    writeVersion: (database, version) =>
      saveJournalEntry(database, buildJournalEntry({ body: `${version} `.repeat(400) }), NOW),
    versionExpressions: ['total(cast(body as integer)) from journal_entries'],
  },
  import: {
    writeVersion: importVersion,
    versionExpressions: [
      `total(1) / ${FILE_DAY_COUNT} from mood_entries`,
      `total(1) / ${FILE_DAY_COUNT} from journal_entries`,
    ],
  },
  restore: {
    writeVersion: restoreVersion,
    versionExpressions: [
      `total(updated_at) / ${FILE_DAY_COUNT} from mood_entries`,
      `total(updated_at) / ${FILE_DAY_COUNT} from journal_entries`,
      `total(habit_id) / ${FILE_DAY_COUNT} from habit_logs`,
      'total(id) from habits',
    ],
  },
} satisfies Record<string, RepeatedWrite>;

export type RepeatedWriteName = keyof typeof REPEATED_WRITES;

function listFileDates(version: number) {
  const start = addDays(START_DATE, version * FILE_DAY_COUNT);
  return listDates({ start, end: addDays(start, FILE_DAY_COUNT - 1) });
}

function importVersion(database: Database, version: number) {
  const dates = listFileDates(version);
  const rows = dates.map((date) => `${date},20:00,good,,Note of ${date}`);
  const bytes = Buffer.from(['full_date,time,mood,activities,note', ...rows].join('\n'));
  return importDiary(database, parseImportFile(bytes), DEFAULT_IMPORT_CHOICES, {
    getTagLabel: (tag) => tag.key,
    now: new Date(`${dates.at(-1)}T21:00`),
  });
}

function restoreVersion(database: Database, version: number) {
  const dates = listFileDates(version);
  const habitId = String(version);
  const backup = buildUserData({
    habits: [buildHabit({ id: habitId })],
    habitLogs: dates.map((date) => buildHabitLog({ date, habitId })),
    moodEntries: dates.map((date) => buildMoodEntry({ date, updatedAt: version })),
    journalEntries: dates.map((date) => buildJournalEntry({ date, updatedAt: version })),
  });
  return restoreUserData(database, backup, NOW);
}
