import type { ReviewMonth } from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useFormatter } from '../../i18n/language-provider';
import { formatScoreSummary } from '../../i18n/score-summary-text';
import { FittedLabel } from '../../ui/fitted-label';
import { HeatmapRect } from '../../ui/heatmap-rect';
import { Column } from '../../ui/layout';

const COLUMN_COUNT = 31;
const AXIS_DAYS = [1, 11, 21, 31];
const MONTH_LABEL_WIDTH = 38;
// In view box units. The drawing stretches horizontally to the available width.
const CELL_WIDTH = 10;
const CELL_HEIGHT = 20;
const CELL_INSET = 1;

export function YearHeatmap({ months }: { months: ReviewMonth[] }): ReactNode {
  return (
    <View>
      <View aria-hidden style={styles.dayAxis}>
        {AXIS_DAYS.map((day) => (
          <FittedLabel key={day}>{day}</FittedLabel>
        ))}
      </View>
      {months.map((month) => (
        <MonthRow key={month.startDate} {...month} />
      ))}
    </View>
  );
}

function MonthRow({ startDate, cells, summary }: ReviewMonth): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const name = formatter.formatDate(startDate, 'monthAndYear');
  return (
    <View
      accessible
      role="img"
      aria-label={`${name}: ${formatScoreSummary(summary, t, formatter)}`}
      style={styles.row}
    >
      <FittedLabel style={styles.monthLabel}>
        {formatter.formatDate(startDate, 'monthShort')}
      </FittedLabel>
      <Column fill>
        <Svg
          width="100%"
          height={CELL_HEIGHT}
          viewBox={`0 0 ${COLUMN_COUNT * CELL_WIDTH} ${CELL_HEIGHT}`}
          preserveAspectRatio="none"
        >
          {cells.map(({ date, score }, index) => (
            <HeatmapRect
              key={date}
              score={score}
              x={index * CELL_WIDTH + CELL_INSET}
              y={CELL_INSET}
              width={CELL_WIDTH - 2 * CELL_INSET}
              height={CELL_HEIGHT - 2 * CELL_INSET}
              rx={2.5}
              strokeWidth={0.5}
            />
          ))}
        </Svg>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  dayAxis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingLeft: MONTH_LABEL_WIDTH,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  monthLabel: { width: MONTH_LABEL_WIDTH, textAlign: 'left' },
});
