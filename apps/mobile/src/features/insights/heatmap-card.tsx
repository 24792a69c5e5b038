import {
  buildHeatmapCells,
  DAYS_PER_WEEK,
  getHeatmapRange,
  getWeekday,
  summarizeScores,
} from '@mood-habit-journal/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { observeMoodEntries } from '../../database/mood-entries';
import { useToday } from '../../hooks/app-contexts';
import { useFocusedQuery } from '../../hooks/use-query';
import { useFormatter } from '../../i18n/language-provider';
import { formatScoreSummary } from '../../i18n/score-summary-text';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { CalendarGrid } from '../../ui/calendar-grid';
import { ChartCard } from '../../ui/chart-card';
import { MoodLegend } from '../../ui/mood-legend';
import { spacing } from '../../ui/theme-tokens';
import { DayCell } from './day-cell';

export function HeatmapCard(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const range = getHeatmapRange(useToday());
  const entries = useFocusedQuery(observeMoodEntries, range);
  if (!entries) {
    return null;
  }
  const cells = buildHeatmapCells(entries, range);
  return (
    <ChartCard
      title={t('insights.heatmapTitle')}
      summary={formatScoreSummary(summarizeScores(entries), t, formatter)}
    >
      <CalendarGrid
        days={cells}
        weekdays={cells.slice(0, DAYS_PER_WEEK).map(({ date }) => getWeekday(date))}
        renderDay={(cell) => <DayCell {...cell} />}
      />
      <MoodLegend />
      <View style={styles.buttons}>
        <View style={styles.button}>
          <Button
            variant="secondary"
            icon={CalendarDays}
            label={t('insights.calendar')}
            onPress={() => navigation.navigate('Calendar')}
          />
        </View>
        <View style={styles.button}>
          <Button
            variant="secondary"
            icon={ChartColumn}
            label={t('yearInReview.title')}
            onPress={() => navigation.navigate('YearInReview')}
          />
        </View>
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
