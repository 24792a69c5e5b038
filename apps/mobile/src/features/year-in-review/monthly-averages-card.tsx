import {
  getGapDirection,
  MIN_REVIEW_PERIOD_DAY_COUNT,
  type YearInReview,
} from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/language-provider';
import { ChartCard } from '../../ui/chart-card';
import { MoodColumnChart } from '../../ui/mood-column-chart';

export function MonthlyAveragesCard({
  months,
  growth,
}: Pick<YearInReview, 'months' | 'growth'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const growthText = growth
    ? t(`yearInReview.growth.${getGapDirection(growth.moodChange)}`, {
        change: formatter.formatNumber(Math.abs(growth.moodChange), 'decimal'),
        first: t(`yearInReview.quarter.${growth.first.quarter}`),
        last: t(`yearInReview.quarter.${growth.last.quarter}`),
      })
    : t('yearInReview.growth.unavailable', { minimum: MIN_REVIEW_PERIOD_DAY_COUNT });
  const columns = months.map(({ startDate, summary }) => ({
    name: formatter.formatDate(startDate, 'month'),
    // In Japanese and Korean the narrow month is a number with a suffix, which does not fit.
    shortLabel: formatter.formatDate(startDate, 'monthNarrow').replace(/(\d)\D+$/, '$1'),
    summary,
  }));
  return (
    <ChartCard title={t('yearInReview.monthlyTitle')} summary={growthText}>
      <MoodColumnChart columns={columns} />
    </ChartCard>
  );
}
