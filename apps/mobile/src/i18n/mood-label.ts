import type { MoodScore } from '@mood-habit-journal/domain';
import type { TFunction } from 'i18next';

export function getMoodLabel(score: MoodScore | null, t: TFunction): string {
  return score === null ? t('mood.notLogged') : t(`mood.score.${score}`);
}
