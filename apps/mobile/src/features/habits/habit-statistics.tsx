import {
  calculateBestStreak,
  calculateCompletionRate,
  calculateStreak,
} from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { HabitHistory } from '../../database/habit-history';
import { useToday } from '../../hooks/app-contexts';
import { MISSING_VALUE } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/language-provider';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';

export function HabitStatistics({ habit, logs }: HabitHistory): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const color = useTheme().habitColors[habit.color];
  const rate = calculateCompletionRate(habit, logs, { start: habit.startDate, end: today }, today);
  const statistics = [
    {
      label: t('habits.detail.currentStreak'),
      value: formatter.formatNumber(calculateStreak(habit, logs, today)),
    },
    {
      label: t('habits.detail.bestStreak'),
      value: formatter.formatNumber(calculateBestStreak(habit, logs, today)),
    },
    {
      label: t('habits.detail.completionRate'),
      value: rate ? formatter.formatNumber(rate.ratio, 'percent') : MISSING_VALUE,
    },
  ];
  return (
    <Card style={styles.card}>
      {statistics.map(({ label, value }) => (
        <Column key={label} accessible aria-label={`${label}: ${value}`} style={styles.statistic}>
          <Text variant="title" align="center" style={{ color }}>
            {value}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {label}
          </Text>
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap' },
  statistic: { flexGrow: 1, maxWidth: '100%' },
});
