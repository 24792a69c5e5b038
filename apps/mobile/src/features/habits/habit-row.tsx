import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { HabitSummary } from '../../database/habit-summaries';
import { useFormatter } from '../../i18n/language-provider';
import { useAppNavigation } from '../../navigation/routes';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme-tokens';
import { DayMark } from './day-mark';
import { HabitLabel } from './habit-label';
import { useHabitSubtitle } from './use-habit-subtitle';

/** In points at a font scale of 1. Below it, the name needs the space. */
const MIN_WINDOW_WIDTH_FOR_DAY_MARKS = 360;

interface HabitRowProps {
  summary: HabitSummary;
  isReadOnly: boolean;
}

export function HabitRow({ summary, isReadOnly }: HabitRowProps): ReactNode {
  const { habit, streak, recentDays } = summary;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const subtitle = useHabitSubtitle(habit, isReadOnly);
  const { width, fontScale } = useWindowDimensions();
  const streakColor = streak > 0 ? 'accent' : 'textSecondary';
  return (
    <Card
      aria-label={`${habit.name}, ${subtitle}, ${t('habits.streak', { count: streak })}`}
      onPress={() => navigation.navigate('HabitDetail', { habitId: habit.id })}
      style={styles.card}
    >
      <HabitLabel habit={habit} isReadOnly={isReadOnly} />
      {!habit.archived && (
        <Column gap="xs" style={styles.progress}>
          <Row gap="xs">
            <Icon icon={Flame} color={streakColor} size={18} />
            <Text variant="headline" color={streakColor}>
              {formatter.formatNumber(streak)}
            </Text>
          </Row>
          {width / fontScale >= MIN_WINDOW_WIDTH_FOR_DAY_MARKS && (
            <Row gap="xs">
              {recentDays.map(({ date, status }) => (
                <DayMark key={date} status={status} color={habit.color} />
              ))}
            </Row>
          )}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  progress: { alignItems: 'flex-end' },
});
