import type { Habit, LocalDate } from '@mood-habit-journal/domain';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToggleHabit } from '../../hooks/use-toggle-habit';
import { useAppNavigation } from '../../navigation/routes';
import { HabitBadge } from '../../ui/habit-badge';
import { Icon } from '../../ui/icon';
import { ProBadge } from '../../ui/pro-badge';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { radius, spacing } from '../../ui/theme-tokens';
import { Touchable } from '../../ui/touchable';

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
  const { colors, habitColors } = useTheme();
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
      <View
        style={[
          styles.box,
          isDone
            ? { backgroundColor: habitColors[habit.color] }
            : { borderWidth: 2, borderColor: colors.border },
        ]}
      >
        {isDone && <Icon icon={Check} color="onAccent" size={18} />}
      </View>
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
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
