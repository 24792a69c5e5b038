import {
  buildHeatmapCells,
  type DateRange,
  listCalendarMonths,
  summarizeScores,
} from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeEarliestLoggedDate, observeMoodEntries } from '../../database/mood-entries';
import { useToday } from '../../hooks/app-contexts';
import { useFocusedQuery } from '../../hooks/use-query';
import { useFormatter } from '../../i18n/language-provider';
import { formatScoreSummary } from '../../i18n/score-summary-text';
import { useScreenTitle } from '../../navigation/use-screen-title';
import { CalendarGrid } from '../../ui/calendar-grid';
import { ChartCard } from '../../ui/chart-card';
import { LoadingState } from '../../ui/loading-state';
import { ListScreen } from '../../ui/screen';
import { DayCell } from './day-cell';

/** Lists each month from today back to the first check-in. */
export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const earliestDate = useFocusedQuery(observeEarliestLoggedDate);
  useScreenTitle(t('insights.calendar'));

  if (earliestDate === undefined) {
    return <LoadingState />;
  }
  return (
    <ListScreen
      data={listCalendarMonths(earliestDate ?? today, today)}
      keyExtractor={(month) => month.start}
      renderItem={({ item }) => <MonthCard month={item} />}
      initialNumToRender={2}
      maxToRenderPerBatch={2}
      windowSize={5}
    />
  );
}

function MonthCard({ month }: { month: DateRange }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const entries = useFocusedQuery(observeMoodEntries, month);

  // The empty grid gives the card its final height while `entries` loads.
  return (
    <ChartCard
      title={formatter.formatDate(month.start, 'monthAndYear')}
      summary={entries ? formatScoreSummary(summarizeScores(entries), t, formatter) : ' '}
    >
      <CalendarGrid
        days={buildHeatmapCells(entries ?? [], month)}
        renderDay={(cell) => <DayCell {...cell} />}
      />
    </ChartCard>
  );
}
