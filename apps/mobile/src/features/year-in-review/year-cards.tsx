import { getYearRange } from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuery } from '../../hooks/use-query';
import { useFormatter } from '../../i18n/language-provider';
import { formatScoreSummary } from '../../i18n/score-summary-text';
import { useAppNavigation } from '../../navigation/routes';
import { ChartCard } from '../../ui/chart-card';
import { FactorBars } from '../../ui/factor-bars';
import { LoadingState } from '../../ui/loading-state';
import { MoodLegend } from '../../ui/mood-legend';
import { MonthlyAveragesCard } from './monthly-averages-card';
import { observeYearInReview } from './observe-year-in-review';
import { TopTagsCard } from './top-tags-card';
import { YearHeatmap } from './year-heatmap';
import { YearHighlights } from './year-highlights';

export function YearCards({ year }: { year: number }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const review = useQuery(observeYearInReview, year);
  if (!review) {
    return <LoadingState />;
  }
  const { summary, months, growth, topHabit, topTags } = review;
  return (
    <>
      <ChartCard
        title={t('yearInReview.heatmapTitle')}
        summary={formatScoreSummary(summary, t, formatter)}
      >
        <YearHeatmap months={months} />
        <MoodLegend />
      </ChartCard>
      <MonthlyAveragesCard months={months} growth={growth} />
      <ChartCard
        title={t('yearInReview.topHabit.title')}
        summary={topHabit ? t('yearInReview.topHabit.summary') : t('yearInReview.topHabit.none')}
      >
        {topHabit && (
          <FactorBars
            summaries={[topHabit]}
            onSelect={(factorId) =>
              navigation.navigate('PatternDetail', { factorId, range: getYearRange(year) })
            }
          />
        )}
      </ChartCard>
      <YearHighlights review={review} />
      {topTags.length > 0 && <TopTagsCard topTags={topTags} />}
    </>
  );
}
