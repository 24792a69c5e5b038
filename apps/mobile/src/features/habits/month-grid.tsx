import {
  type DateRange,
  DAYS_PER_WEEK,
  getWeekday,
  listHabitDays,
} from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HabitHistory } from '../../database/habit-history';
import { useToday } from '../../hooks/app-contexts';
import { useFormatter } from '../../i18n/language-provider';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { CalendarDay } from './calendar-day';

interface MonthGridProps extends HabitHistory {
  month: DateRange;
  isWritable: boolean;
}

export function MonthGrid({ habit, logs, month, isWritable }: MonthGridProps): ReactNode {
  const formatter = useFormatter();
  const { orderedWeekdays } = formatter;
  const days = listHabitDays(habit, logs, month, useToday());
  const firstColumnIndex = orderedWeekdays.indexOf(getWeekday(month.start));
  const weekCount = Math.ceil((firstColumnIndex + days.length) / DAYS_PER_WEEK);
  return (
    <View>
      <View aria-hidden style={styles.week}>
        {orderedWeekdays.map((weekday) => (
          <Column key={weekday} fill>
            <Text variant="caption" color="textSecondary" align="center">
              {formatter.formatWeekday(weekday, 'weekdayNarrow')}
            </Text>
          </Column>
        ))}
      </View>
      {Array.from({ length: weekCount }, (_, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {orderedWeekdays.map((weekday, columnIndex) => {
            const day = days[weekIndex * DAYS_PER_WEEK + columnIndex - firstColumnIndex];
            return (
              <Column key={weekday} fill>
                {day && <CalendarDay habit={habit} day={day} isWritable={isWritable} />}
              </Column>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
});
