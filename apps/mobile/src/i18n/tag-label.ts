import type { MoodTag } from '@mood-habit-journal/domain';
import type { TFunction } from 'i18next';

export function getTagLabel(tag: MoodTag, t: TFunction): string {
  return tag.customLabel ?? (tag.labelKey ? t(`mood.tag.${tag.labelKey}`) : tag.key);
}

/** Returns the labels of the `tags` that are in `tagKeys`, in the order of `tags`. */
export function listTagLabels(tags: MoodTag[], tagKeys: string[], t: TFunction): string[] {
  return tags.filter(({ key }) => tagKeys.includes(key)).map((tag) => getTagLabel(tag, t));
}
