import {
  getCoachingDate,
  getDateParts,
  type Insight,
  type LocalDate,
} from '@mood-habit-journal/domain';
import type { Locale } from '../../i18n/locale';

export function formatInsightPeriod(
  insight: Insight,
  today: LocalDate,
  { t, formatter }: Locale,
): string {
  if (insight.kind === 'coaching') {
    return formatter.formatDate(getCoachingDate(insight), 'full');
  }
  const isCurrentYear = getDateParts(insight.periodStart).year === getDateParts(today).year;
  const style = isCurrentYear ? 'monthAndDay' : 'medium';
  return t('insightFeed.period', {
    start: formatter.formatDate(insight.periodStart, style),
    end: formatter.formatDate(insight.periodEnd, style),
  });
}
