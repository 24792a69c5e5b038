import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/app-contexts';
import { useFocusedQuery } from '../../hooks/use-query';
import { LoadingState } from '../../ui/loading-state';
import { ScrollScreen } from '../../ui/screen';
import { TabHeader } from '../../ui/tab-header';
import { FirstWeekProgress } from './first-week-progress';
import { HeatmapCard } from './heatmap-card';
import { observeLatestMoodOverview } from './observe-mood-overview';
import { PatternsCard } from './patterns-card';
import { TrendCard } from './trend-card';
import { WeekdayCard } from './weekday-card';

interface InsightsScreenProps {
  /** The newest insight. */
  header: ReactNode;
  /** The other insight cards. */
  footer: ReactNode;
}

export function InsightsScreen({ header, footer }: InsightsScreenProps): ReactNode {
  const { t } = useTranslation();
  const overview = useFocusedQuery(observeLatestMoodOverview, useToday());
  return (
    <ScrollScreen>
      <TabHeader title={t('app.tabs.Insights')} />
      {header}
      <FirstWeekProgress hasCheckInButton />
      <HeatmapCard />
      {overview ? <PatternsCard overview={overview} /> : <LoadingState />}
      {footer}
      {overview && <WeekdayCard weekdayMoods={overview.weekdayMoods} />}
      {overview?.trend && <TrendCard trend={overview.trend} />}
    </ScrollScreen>
  );
}
