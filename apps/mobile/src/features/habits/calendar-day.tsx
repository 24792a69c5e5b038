import {
  getDateParts,
  getEditableRange,
  type Habit,
  type HabitDay,
  isHabitDue,
  isInRange,
} from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/app-contexts';
import { useToggleHabit } from '../../hooks/use-toggle-habit';
import { useFormatter } from '../../i18n/language-provider';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { type ColorToken, MIN_TOUCH_SIZE, radius } from '../../ui/theme-tokens';
import { Touchable } from '../../ui/touchable';

const MARK_SIZE = 36;
// Two digits must fit in MARK_SIZE.
const MAX_FONT_SCALE = 1.4;

const TEXT_COLOR_BY_STATUS: Record<HabitDay['status'], ColorToken> = {
  done: 'onAccent',
  missed: 'text',
  pending: 'textSecondary',
  unscheduled: 'textSecondary',
};

interface CalendarDayProps {
  habit: Habit;
  day: HabitDay;
  isWritable: boolean;
}

/** A checkbox on an editable day, and a labeled mark on any other. */
export function CalendarDay({
  habit,
  day: { date, status },
  isWritable,
}: CalendarDayProps): ReactNode {
  const { t } = useTranslation();
  const { colors, habitColors } = useTheme();
  const today = useToday();
  const dateLabel = useFormatter().formatDate(date, 'weekdayAndDate');
  const isDone = status === 'done';
  const isEditable =
    isWritable && isInRange(date, getEditableRange(today)) && isHabitDue(habit, date);
  const toggleHabit = useToggleHabit(habit.id, date, isDone);

  const mark = (
    <View
      style={[
        styles.mark,
        status === 'missed' && { backgroundColor: colors.surfaceMuted },
        isDone && { backgroundColor: habitColors[habit.color] },
        date === today && { borderWidth: 2, borderColor: habitColors[habit.color] },
      ]}
    >
      <Text
        variant={date === today ? 'headline' : 'callout'}
        color={TEXT_COLOR_BY_STATUS[status]}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {getDateParts(date).day}
      </Text>
    </View>
  );
  return isEditable ? (
    <Touchable
      role="checkbox"
      aria-label={dateLabel}
      aria-checked={isDone}
      onPress={toggleHabit.run}
      style={styles.cell}
    >
      {mark}
    </Touchable>
  ) : (
    <View
      accessible
      aria-label={`${dateLabel}: ${t(`habits.calendar.status.${status}`)}`}
      style={styles.cell}
    >
      {mark}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
