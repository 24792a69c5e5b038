import { MINUTES_PER_HOUR, toLocalDate, toLocalInstant } from '../local-date';
import type { MoodTag } from '../mood';
import { removeExistingDates, removeFutureRecords } from './diary-dates';
import { listHabitSources } from './habit-source';
import type { ImportChoices, ImportContext, ImportRecords } from './import-context';
import type { ImportedDiary } from './imported-diary';
import { matchActivities, type MatchedActivity } from './match-activities';
import { planHabits } from './plan-habits';
import { DEFAULT_HOUR } from './time-cell';

const DEFAULT_MINUTE_OF_DAY = DEFAULT_HOUR * MINUTES_PER_HOUR;

/**
 * Returns the records to write. All are new, with two exceptions: an existing habit whose
 * `startDate` moves back, and a log that replaces a skipped log of an earlier import.
 */
export function planImport(
  fileDiary: ImportedDiary,
  choices: ImportChoices,
  context: ImportContext,
): ImportRecords {
  const { existingRecords, now } = context;
  const today = toLocalDate(now);
  const updatedAt = now.getTime();
  const diary = removeFutureRecords(fileDiary, today);
  const activities = matchActivities(diary.activities, choices, context);

  const newEntries = removeExistingDates(diary.moodEntries, existingRecords.moodEntries);
  const newNotes = removeExistingDates(diary.journalEntries, existingRecords.journalEntries);
  const usedNames = new Set(newEntries.flatMap(({ tags }) => tags));
  const tagKeysByName = new Map(
    activities
      .filter(({ kind }) => kind !== 'habit')
      .map(({ name, id, existingTag }) => [name, existingTag?.key ?? id]),
  );
  const habitSources = listHabitSources(diary, activities);

  return {
    moodTags: activities
      .filter(({ name }) => usedNames.has(name))
      .flatMap((activity) => planTag(activity) ?? []),
    moodEntries: newEntries.map(({ date, score, tags, minuteOfDay }) => ({
      date,
      score,
      tags: [...new Set(tags.flatMap((name) => tagKeysByName.get(name) ?? []))],
      noteTime: toLocalInstant(date, 0, minuteOfDay ?? DEFAULT_MINUTE_OF_DAY).getTime(),
      updatedAt,
    })),
    journalEntries: newNotes.map(({ date, body }) => ({
      date,
      prompt: '',
      body,
      createdAt: toLocalInstant(date, DEFAULT_HOUR).getTime(),
      updatedAt,
    })),
    ...planHabits(habitSources, choices.weekdaysByHabitId, existingRecords, today),
  };
}

/** Returns a custom tag, a default tag with another kind, or null if no tag needs to be stored. */
function planTag({ id, name, kind, existingTag }: MatchedActivity): MoodTag | null {
  if (kind === 'habit' || kind === existingTag?.kind) {
    return null;
  }
  return existingTag
    ? { ...existingTag, kind }
    : { key: id, labelKey: null, customLabel: name, kind, hidden: false };
}
