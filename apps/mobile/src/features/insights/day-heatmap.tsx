import {
  DAYS_PER_WEEK,
  getDateParts,
  type HeatmapCell,
  type LocalDate,
} from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useToday } from '../../hooks/app-contexts';
import { useFormatter } from '../../i18n/language-provider';
import { getMoodLabel } from '../../i18n/mood-label';
import { ChartLabel } from '../../ui/chart-label';
import { HeatmapRect } from '../../ui/heatmap-rect';
import { useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface DayHeatmapProps {
  /** A whole number of weeks, oldest first. */
  cells: HeatmapCell[];
  onSelect: (date: LocalDate) => void;
}

export function DayHeatmap({ cells, onSelect }: DayHeatmapProps): ReactNode {
  const formatter = useFormatter();
  const weeks = Array.from({ length: cells.length / DAYS_PER_WEEK }, (_, index) =>
    cells.slice(index * DAYS_PER_WEEK, (index + 1) * DAYS_PER_WEEK),
  );
  return (
    <View>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map(({ date }) => (
          <ChartLabel key={date} style={styles.weekday}>
            {formatter.formatDate(date, 'weekdayShort')}
          </ChartLabel>
        ))}
      </View>
      {weeks.map((week, index) => (
        <View key={index} style={styles.week}>
          {week.map((cell) => (
            <DayCell key={cell.date} {...cell} onPress={() => onSelect(cell.date)} />
          ))}
        </View>
      ))}
    </View>
  );
}

function DayCell({ date, score, onPress }: HeatmapCell & { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { colors, moodColors } = useTheme();
  const isToday = date === useToday();
  const moodLabel = getMoodLabel(score, t);
  return (
    <Touchable
      role="button"
      aria-label={`${formatter.formatDate(date, 'weekdayAndDate')}: ${moodLabel}`}
      onPress={onPress}
      style={styles.cell}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 48 48"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <HeatmapRect score={score} x={3.5} y={3.5} width={41} height={41} rx={10} />
        {isToday && (
          <Rect
            x={1}
            y={1}
            width={46}
            height={46}
            rx={12.5}
            fill="none"
            stroke={colors.text}
            strokeWidth={1.5}
          />
        )}
      </Svg>
      <ChartLabel style={score !== null && [styles.loggedDay, { color: moodColors[score].glyph }]}>
        {getDateParts(date).day}
      </ChartLabel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekday: { flex: 1 },
  cell: { flex: 1, justifyContent: 'center' },
  loggedDay: { fontWeight: '600' },
});
