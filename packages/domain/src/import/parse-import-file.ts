import { MOOD_SCORES } from '../mood';
import { combineEntries, combineNotes } from './combine-entries';
import { readDaylioBackup } from './daylio-backup';
import { readDaylioCsv } from './daylio-csv';
import { groupBy } from './group-by';
import { ImportError } from './import-error';
import { detectImportFormat, type ImportFormat } from './import-format';
import { assertImportSize } from './import-size';
import type { ImportedDiary, SourceEntry, SourceRecords } from './imported-diary';
import { readLoopArchive } from './loop-archive';
import { readPixyCsv } from './pixy-csv';
import { readPixyJson } from './pixy-json';
import { toNameKey } from './record-name';

const READERS_BY_FORMAT: Record<ImportFormat, (bytes: Uint8Array) => SourceRecords> = {
  daylioCsv: readDaylioCsv,
  daylioBackup: readDaylioBackup,
  loopArchive: readLoopArchive,
  pixyJson: readPixyJson,
  pixyCsv: readPixyCsv,
};

/**
 * Parses a file of Daylio, Loop Habit Tracker or Pixy, or throws an `ImportError`.
 * `scoresByMoodName` assigns a score from 1 to 5 to the `unknownMoodNames` of an earlier call.
 */
export function parseImportFile(
  bytes: Uint8Array,
  scoresByMoodName: Record<string, number> = {},
): ImportedDiary {
  assertImportSize(bytes.length);
  const format = detectImportFormat(bytes);
  const records = READERS_BY_FORMAT[format](bytes);
  const { entries = [], habits = [], habitLogs = [], habitNotes = [], omissionCounts } = records;
  if (entries.length === 0 && habits.length === 0) {
    throw new ImportError('noEntries', `${format} file has no readable entry or habit`);
  }
  // The sort is stable: entries without a time, or in the same minute, keep the reader's order.
  const scoredEntries = applyMoodScores(entries, scoresByMoodName).sort(
    (a, b) => compareDates(a, b) || (a.minuteOfDay ?? 0) - (b.minuteOfDay ?? 0),
  );
  const entryNotes = scoredEntries.map(({ date, note }) => ({ date, body: note }));
  return {
    format,
    ...combineEntries(scoredEntries),
    journalEntries: combineNotes([...entryNotes, ...habitNotes].sort(compareDates)),
    habits,
    habitLogs,
    unknownMoodNames: listUnknownMoodNames(scoredEntries),
    omissionCounts,
  };
}

function compareDates(a: { date: string }, b: { date: string }): number {
  return Number(a.date > b.date) - Number(a.date < b.date);
}

/** A name whose assigned number is not a mood score remains unknown. */
function applyMoodScores(
  entries: SourceEntry[],
  scoresByMoodName: Record<string, number>,
): SourceEntry[] {
  const scoresByKey = new Map(
    Object.entries(scoresByMoodName).map(([name, assignedScore]) => [
      toNameKey(name),
      MOOD_SCORES.find((score) => score === assignedScore),
    ]),
  );
  return entries.map((entry) => ({
    ...entry,
    score: scoresByKey.get(toNameKey(entry.moodName)) ?? entry.score,
  }));
}

function listUnknownMoodNames(entries: SourceEntry[]): string[] {
  const names = entries.filter(({ score }) => score === null).map(({ moodName }) => moodName);
  return [...groupBy(names, toNameKey).values()]
    .sort((a, b) => b.length - a.length)
    .flatMap((spellings) => spellings.slice(0, 1));
}
