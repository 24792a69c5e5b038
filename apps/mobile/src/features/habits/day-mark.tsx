import type { HabitColor, HabitDay } from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from '../../ui/theme';
import { radius, spacing } from '../../ui/theme-tokens';

interface DayMarkProps {
  status: HabitDay['status'];
  color: HabitColor;
}

/** A decorative dot for one day. The habit's calendar is its text equivalent. */
export function DayMark({ status, color }: DayMarkProps): ReactNode {
  const { colors, habitColors } = useTheme();
  const stylesByStatus: Record<HabitDay['status'], ViewStyle> = {
    done: { backgroundColor: habitColors[color] },
    pending: { borderWidth: 1.5, borderColor: habitColors[color] },
    missed: { backgroundColor: colors.divider },
    unscheduled: { backgroundColor: colors.divider, transform: [{ scale: 0.5 }] },
  };
  return <View style={[styles.mark, stylesByStatus[status]]} />;
}

const styles = StyleSheet.create({
  mark: { width: spacing.sm, height: spacing.sm, borderRadius: radius.full },
});
