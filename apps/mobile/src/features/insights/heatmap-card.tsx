import { buildHeatmapCells, getHeatmapRange, summarizeScores } from '@mood-habit-journal/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeMoodEntries } from '../../database/mood-entries';
import { useToday } from '../../hooks/app-contexts';
import { useFocusedQuery } from '../../hooks/use-query';
import { useFormatter } from '../../i18n/language-provider';
import { formatScoreSummary } from '../../i18n/score-summary-text';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { ChartCard } from '../../ui/chart-card';
import { MoodLegend } from '../../ui/mood-legend';
import { DayHeatmap } from './day-heatmap';

export function HeatmapCard(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const range = getHeatmapRange(useToday());
  const entries = useFocusedQuery(observeMoodEntries, range);
  if (!entries) {
    return null;
  }
  return (
    <ChartCard
      title={t('insights.heatmapTitle')}
      summary={formatScoreSummary(summarizeScores(entries), t, formatter)}
    >
      <DayHeatmap
        cells={buildHeatmapCells(entries, range)}
        onSelect={(date) => navigation.navigate('DayDetail', { date })}
      />
      <MoodLegend />
      <Button
        variant="secondary"
        icon={CalendarDays}
        label={t('yearInReview.title')}
        onPress={() => navigation.navigate('YearInReview')}
      />
    </ChartCard>
  );
}
