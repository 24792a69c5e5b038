import { roundToTenth, type ScoreSummary } from '@mood-habit-journal/domain';
import type { TFunction } from 'i18next';
import type { Formatter } from './formatter';

export function formatMeanScore(meanScore: number, formatter: Formatter): string {
  return formatter.formatNumber(roundToTenth(meanScore), 'decimal');
}

/** Returns text such as "23 days logged, average mood 3.6". */
export function formatScoreSummary(
  summary: ScoreSummary | null,
  t: TFunction,
  formatter: Formatter,
): string {
  if (!summary) {
    return t('insights.noCheckIns');
  }
  const average = formatMeanScore(summary.meanScore, formatter);
  return t('insights.scoreSummary', { count: summary.dayCount, average });
}
