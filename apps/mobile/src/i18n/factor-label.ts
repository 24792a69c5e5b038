import type { Factor } from '@mood-habit-journal/domain';
import type { TFunction } from 'i18next';
import { getTagLabel } from './tag-label';

export function getFactorLabel(factor: Factor, t: TFunction): string {
  switch (factor.type) {
    case 'habit':
      return factor.habit.name;
    case 'tag':
      return getTagLabel(factor.tag, t);
    case 'sleep':
    case 'steps':
      return t(`insights.factor.${factor.type}`);
  }
}
