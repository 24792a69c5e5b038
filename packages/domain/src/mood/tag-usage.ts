import type { MoodEntry } from './mood-entry';
import { mergeWithDefaultTags, type MoodTag } from './mood-tag';

export interface TagUsage {
  tag: MoodTag;
  dayCount: number;
}

/** Returns `tags` with the most used in `entries` first. Ties keep their order. */
export function sortTagsByUsage(tags: MoodTag[], entries: Pick<MoodEntry, 'tags'>[]): MoodTag[] {
  const countsByKey = countTagUsage(entries);
  return [...tags].sort((a, b) => (countsByKey.get(b.key) ?? 0) - (countsByKey.get(a.key) ?? 0));
}

/** Returns the default and stored tags that occur in `entries`, most used first. */
export function listTagUsage(
  storedTags: MoodTag[],
  entries: Pick<MoodEntry, 'tags'>[],
): TagUsage[] {
  const countsByKey = countTagUsage(entries);
  return mergeWithDefaultTags(storedTags)
    .map((tag) => ({ tag, dayCount: countsByKey.get(tag.key) ?? 0 }))
    .filter(({ dayCount }) => dayCount > 0)
    .sort((a, b) => b.dayCount - a.dayCount);
}

/** Returns the number of `entries` that have each tag key. */
function countTagUsage(entries: Pick<MoodEntry, 'tags'>[]): Map<string, number> {
  const countsByKey = new Map<string, number>();
  for (const key of entries.flatMap((entry) => entry.tags)) {
    countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
  }
  return countsByKey;
}
