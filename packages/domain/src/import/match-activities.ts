import { mergeWithDefaultTags, type MoodTag } from '../mood';
import {
  ACTIVITY_KINDS,
  type ActivityKind,
  type ImportChoices,
  type ImportContext,
} from './import-context';
import type { ImportedActivity } from './imported-diary';
import { deriveRecordId, toNameKey } from './record-name';

export interface MatchedActivity {
  /** The key of the tag, or the id of the habit, that an import creates for the activity. */
  id: string;
  name: string;
  dayCount: number;
  existingTag: MoodTag | null;
  /** The user's choice, or the default. */
  kind: ActivityKind;
  /** A tag that the user has created or edited keeps its kind. */
  availableKinds: ActivityKind[];
}

/** Finds the stored or default tag of each activity: by the id of an earlier import, else by name. */
export function matchActivities(
  activities: ImportedActivity[],
  { kindsByActivityName }: ImportChoices,
  { existingRecords, getTagLabel }: ImportContext,
): MatchedActivity[] {
  const tags = mergeWithDefaultTags(existingRecords.moodTags);
  const tagsByKey = new Map(tags.map((tag) => [tag.key, tag]));
  const tagsByNameKey = new Map([
    // The key of a default tag is its English name, which Pixy's emotions use in every language.
    ...tags.filter((tag) => tag.customLabel === null).map((tag) => [tag.key, tag] as const),
    ...tags.map((tag) => [toNameKey(getTagLabel(tag)), tag] as const),
  ]);
  const storedTagKeys = new Set(existingRecords.moodTags.map(({ key }) => key));
  const habitIds = new Set(existingRecords.habits.map(({ id }) => id));

  return activities.map(({ name, kind, dayCount }) => {
    const id = deriveRecordId('activity', name);
    const existingTag = tagsByKey.get(id) ?? tagsByNameKey.get(toNameKey(name)) ?? null;
    const defaultKind = habitIds.has(id) ? 'habit' : (existingTag?.kind ?? kind);
    const availableKinds: ActivityKind[] =
      existingTag && storedTagKeys.has(existingTag.key)
        ? [existingTag.kind, 'habit']
        : [...ACTIVITY_KINDS];
    const selectedKind = availableKinds.find((option) => option === kindsByActivityName.get(name));
    return { id, name, dayCount, existingTag, availableKinds, kind: selectedKind ?? defaultKind };
  });
}
