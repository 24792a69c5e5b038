import type { MoodTag } from '@mood-habit-journal/domain';
import type { TFunction } from 'i18next';

export function getTagLabel(tag: MoodTag, t: TFunction): string {
  return tag.customLabel ?? (tag.labelKey ? t(`mood.tag.${tag.labelKey}`) : tag.key);
}
