import type { Habit, LocalDate } from '@mood-habit-journal/domain';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useToggleHabit } from '../../hooks/use-toggle-habit';
import { useAppNavigation } from '../../navigation/routes';
import { HabitBadge } from '../../ui/habit-badge';
import { ProBadge } from '../../ui/pro-badge';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme-tokens';
import { Touchable } from '../../ui/touchable';
import { CheckCircle } from './check-circle';

interface HabitCheckboxProps {
  habit: Habit;
  date: LocalDate;
  isDone: boolean;
  /** False for a habit over the free limit, which opens the Paywall instead. */
  isWritable: boolean;
}

export const HabitCheckbox = memo(function HabitCheckbox({
  habit,
  date,
  isDone,
  isWritable,
}: HabitCheckboxProps): ReactNode {
  const navigation = useAppNavigation();

  const toggleHabit = useToggleHabit(habit.id, date, isDone);
  const openPaywall = (): void => navigation.navigate('Paywall', { feature: 'habits' });

  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      onPress={isWritable ? toggleHabit.run : openPaywall}
      style={styles.row}
    >
      <HabitBadge icon={habit.icon} color={habit.color} />
      <Text style={styles.name}>{habit.name}</Text>
      {!isWritable && <ProBadge />}
      {(isWritable || isDone) && <CheckCircle isChecked={isDone} color={habit.color} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  name: { flex: 1 },
});
