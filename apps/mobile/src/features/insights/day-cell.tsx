import { getDateParts, type HeatmapCell } from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useToday } from '../../hooks/app-contexts';
import { useFormatter } from '../../i18n/language-provider';
import { getMoodLabel } from '../../i18n/mood-label';
import { useAppNavigation } from '../../navigation/routes';
import { FittedLabel } from '../../ui/fitted-label';
import { HeatmapRect } from '../../ui/heatmap-rect';
import { useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

export function DayCell({ date, score }: HeatmapCell): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { colors, moodColors } = useTheme();
  const navigation = useAppNavigation();
  const isToday = date === useToday();
  const moodLabel = getMoodLabel(score, t);
  return (
    <Touchable
      role="button"
      aria-label={`${formatter.formatDate(date, 'weekdayAndDate')}: ${moodLabel}`}
      onPress={() => navigation.navigate('DayDetail', { date })}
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
      <FittedLabel style={score !== null && [styles.loggedDay, { color: moodColors[score].glyph }]}>
        {getDateParts(date).day}
      </FittedLabel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { justifyContent: 'center' },
  loggedDay: { fontWeight: '600' },
});
