import { calculateMean } from '../analysis';
import type { LocalDate } from '../local-date';
import { MOOD_SCORES, type TagKind } from '../mood';
import { groupBy } from './group-by';
import type {
  ImportedActivity,
  ImportedDiary,
  ImportedMoodEntry,
  ImportedNote,
  SourceEntry,
} from './imported-diary';
import { toNameKey } from './record-name';

/** Returns one mood entry a date, with the mean score, rounded half up, and every activity. */
export function combineEntries(
  entries: SourceEntry[],
): Pick<ImportedDiary, 'moodEntries' | 'activities'> {
  const activitiesBySpelling = indexActivities(entries);
  const moodEntries = groupByDate(entries).flatMap(([date, dayEntries]): ImportedMoodEntry[] => {
    const scores = dayEntries.flatMap((entry) => entry.score ?? []);
    const roundedMean = Math.round(calculateMean(scores));
    const score = MOOD_SCORES.find((candidate) => candidate === roundedMean);
    if (!score) {
      return [];
    }
    const dayActivities = new Set(
      dayEntries
        .flatMap((entry) => [...entry.activityNames, ...entry.feelingNames])
        .flatMap((spelling) => activitiesBySpelling.get(spelling) ?? []),
    );
    for (const activity of dayActivities) {
      activity.dayCount += 1;
    }
    const tags = Array.from(dayActivities, ({ name }) => name);
    return [{ date, score, tags, minuteOfDay: dayEntries[0]?.minuteOfDay ?? null }];
  });
  const activities = [...new Set(activitiesBySpelling.values())];
  return { moodEntries, activities: activities.sort((a, b) => b.dayCount - a.dayCount) };
}

/** Returns one note a date, with an empty line between its parts. */
export function combineNotes(notes: ImportedNote[]): ImportedNote[] {
  return groupByDate(notes.filter(({ body }) => body !== '')).map(([date, dayNotes]) => ({
    date,
    body: dayNotes.map(({ body }) => body).join('\n\n'),
  }));
}

/** Spellings with the same name key share one activity, which is named by the first of them. */
function indexActivities(entries: SourceEntry[]): Map<string, ImportedActivity> {
  const activitiesByKey = new Map<string, ImportedActivity>();
  const activitiesBySpelling = new Map<string, ImportedActivity>();
  const addActivities = (names: string[], kind: TagKind): void => {
    for (const name of new Set(names)) {
      const activity = activitiesByKey.get(toNameKey(name)) ?? { name, kind, dayCount: 0 };
      activitiesByKey.set(toNameKey(name), activity);
      activitiesBySpelling.set(name, activity);
    }
  };
  addActivities(
    entries.flatMap((entry) => entry.feelingNames),
    'feeling',
  );
  addActivities(
    entries.flatMap((entry) => entry.activityNames),
    'context',
  );
  return activitiesBySpelling;
}

function groupByDate<Item extends { date: LocalDate }>(items: Item[]): [LocalDate, Item[]][] {
  return [...groupBy(items, ({ date }) => date)];
}
