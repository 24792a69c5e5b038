import { roundToScore, type ScoreSummary } from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Bar, CartesianChart } from 'victory-native';
import { useFormatter } from '../i18n/language-provider';
import { formatMeanScore, formatScoreSummary } from '../i18n/score-summary-text';
import { ChartLabel } from './chart-label';
import { Column } from './layout';
import { useTheme } from './theme';
import { radius } from './theme-tokens';

const SCORE_DOMAIN: [number, number] = [0, 5];
const BAR_WIDTH_RATIO = 0.64;
const ROUNDED_TOP = { topLeft: radius.sm, topRight: radius.sm };

interface MoodColumn {
  /** The accessible name, which `shortLabel` abbreviates. */
  name: string;
  shortLabel: string;
  summary: ScoreSummary | null;
}

/** The mean score of each period, as a column in the color of the nearest mood. */
export function MoodColumnChart({ columns }: { columns: MoodColumn[] }): ReactNode {
  const { moodColors } = useTheme();
  return (
    <Column gap="xs">
      <View aria-hidden style={styles.chart}>
        <CartesianChart
          data={columns.map(({ summary }, index) => ({ index, meanScore: summary?.meanScore }))}
          xKey="index"
          yKeys={['meanScore']}
          domain={{ x: [-0.5, columns.length - 0.5], y: SCORE_DOMAIN }}
          xAxis={{ lineWidth: 0, labelOffset: 0 }}
          yAxis={[{ lineWidth: 0, labelOffset: 0 }]}
        >
          {({ points, chartBounds, canvasSize }) =>
            points.meanScore.map(
              (point) =>
                typeof point.yValue === 'number' && (
                  <Bar
                    key={point.xValue}
                    points={[point]}
                    chartBounds={chartBounds}
                    barWidth={(canvasSize.width / columns.length) * BAR_WIDTH_RATIO}
                    color={moodColors[roundToScore(point.yValue)].fill}
                    roundedCorners={ROUNDED_TOP}
                  />
                ),
            )
          }
        </CartesianChart>
      </View>
      <View style={styles.labels}>
        {columns.map((column) => (
          <ColumnLabel key={column.name} {...column} />
        ))}
      </View>
    </Column>
  );
}

function ColumnLabel({ name, shortLabel, summary }: MoodColumn): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { colors } = useTheme();
  return (
    <Column
      fill
      accessible
      role="img"
      aria-label={`${name}: ${formatScoreSummary(summary, t, formatter)}`}
    >
      <ChartLabel style={{ color: colors.text }}>
        {summary ? formatMeanScore(summary.meanScore, formatter) : '–'}
      </ChartLabel>
      <ChartLabel>{shortLabel}</ChartLabel>
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: { height: 120, pointerEvents: 'none' },
  labels: { flexDirection: 'row' },
});
