import {
  calculateCompletionRate,
  getEditableRange,
  getMonthRange,
  listHabitDays,
} from '@mood-habit-journal/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { HabitHistory } from '../../database/habit-history';
import { useToday } from '../../hooks/app-contexts';
import { useFormatter } from '../../i18n/language-provider';
import { CalendarGrid } from '../../ui/calendar-grid';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme-tokens';
import { CalendarDay } from './calendar-day';

export function HabitCalendar({
  habit,
  logs,
  isWritable,
}: HabitHistory & { isWritable: boolean }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const [monthOffset, setMonthOffset] = useState(0);
  const month = getMonthRange(today, monthOffset);
  const firstEditableDate = getEditableRange(today).start;
  const hasEditableDays = isWritable && month.end >= firstEditableDate;
  const rate = calculateCompletionRate(habit, logs, month, today);
  return (
    <Section footnote={hasEditableDays ? t('habits.calendar.editHint') : undefined}>
      <Column gap="sm" style={styles.calendar}>
        <Row gap="xs">
          <IconButton
            icon={ChevronLeft}
            label={t('habits.calendar.previousMonth')}
            disabled={month.start <= habit.startDate && month.start <= firstEditableDate}
            onPress={() => setMonthOffset(monthOffset - 1)}
          />
          <Column fill>
            <Text role="heading" accessibilityLiveRegion="polite" variant="headline" align="center">
              {formatter.formatDate(month.start, 'monthAndYear')}
            </Text>
            {rate && (
              <Text variant="caption" color="textSecondary" align="center">
                {t('habits.calendar.summary', {
                  doneCount: rate.doneDayCount,
                  count: rate.scheduledDayCount,
                })}
              </Text>
            )}
          </Column>
          <IconButton
            icon={ChevronRight}
            label={t('habits.calendar.nextMonth')}
            disabled={monthOffset === 0}
            onPress={() => setMonthOffset(monthOffset + 1)}
          />
        </Row>
        <CalendarGrid
          days={listHabitDays(habit, logs, month, today)}
          renderDay={(day) => <CalendarDay habit={habit} day={day} isWritable={isWritable} />}
        />
      </Column>
    </Section>
  );
}

const styles = StyleSheet.create({
  calendar: { padding: spacing.sm },
});
