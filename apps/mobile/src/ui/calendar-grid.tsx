import {
  DAYS_PER_WEEK,
  getWeekday,
  type LocalDate,
  type Weekday,
} from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../i18n/language-provider';
import { FittedLabel } from './fitted-label';
import { Column } from './layout';

interface CalendarGridProps<Day> {
  /** Consecutive, oldest first. */
  days: Day[];
  /** The weekday of each column. Defaults to the order of the language. */
  weekdays?: readonly Weekday[];
  renderDay: (day: Day) => ReactNode;
}

export function CalendarGrid<Day extends { date: LocalDate }>(
  props: CalendarGridProps<Day>,
): ReactNode {
  const formatter = useFormatter();
  const { days, weekdays = formatter.orderedWeekdays, renderDay } = props;
  const firstColumnIndex = days[0] ? weekdays.indexOf(getWeekday(days[0].date)) : 0;
  const weekCount = Math.ceil((firstColumnIndex + days.length) / DAYS_PER_WEEK);

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weekdays.map((weekday) => (
          <FittedLabel key={weekday} style={styles.weekday}>
            {formatter.formatWeekday(weekday, 'weekdayShort')}
          </FittedLabel>
        ))}
      </View>
      {Array.from({ length: weekCount }, (_, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {weekdays.map((weekday, columnIndex) => {
            const day = days[weekIndex * DAYS_PER_WEEK + columnIndex - firstColumnIndex];
            return (
              <Column key={weekday} fill>
                {day && renderDay(day)}
              </Column>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Gives each cell MIN_TOUCH_SIZE inside a card, at a window width of 390.
  grid: { marginHorizontal: -5 },
  week: { flexDirection: 'row' },
  weekday: { flex: 1 },
});
