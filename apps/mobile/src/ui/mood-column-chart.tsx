import { MOOD_SCORES, type ScoreSummary } from '@mood-habit-journal/domain';
import { interpolateColors } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Bar, CartesianChart } from 'victory-native';
import { MISSING_VALUE } from '../i18n/formatter';
import { useFormatter } from '../i18n/language-provider';
import { formatMeanScore, formatScoreSummary } from '../i18n/score-summary-text';
import { HIDDEN_AXIS } from './chart-axis';
import { FittedLabel } from './fitted-label';
import { Column } from './layout';
import { useTheme } from './theme';
import { radius } from './theme-tokens';

const MAX_SCORE = Math.max(...MOOD_SCORES);
const BAR_WIDTH_RATIO = 0.64;
const ROUNDED_TOP = { topLeft: radius.sm, topRight: radius.sm };

interface MoodColumn {
  /** The accessible name, which `shortLabel` abbreviates. */
  name: string;
  shortLabel: string;
  summary: ScoreSummary | null;
}

/** The mean score of each period, as a column in the matching color of the mood scale. */
export function MoodColumnChart({ columns }: { columns: MoodColumn[] }): ReactNode {
  return (
    <Column gap="xs">
      <View aria-hidden style={styles.chart}>
        <ColumnBars meanScores={columns.map(({ summary }) => summary?.meanScore ?? null)} />
      </View>
      <View style={styles.labels}>
        {columns.map((column) => (
          <ColumnLabel key={column.name} {...column} />
        ))}
      </View>
    </Column>
  );
}

function ColumnBars({ meanScores }: { meanScores: (number | null)[] }): ReactNode {
  const { colors, moodColors } = useTheme();
  const scaleColors = MOOD_SCORES.map((score) => moodColors[score].fill);
  return (
    <CartesianChart
      data={meanScores.map((meanScore, index) => ({ index, meanScore, track: MAX_SCORE }))}
      xKey="index"
      yKeys={['meanScore', 'track']}
      domain={{ x: [-0.5, meanScores.length - 0.5], y: [0, MAX_SCORE] }}
      xAxis={HIDDEN_AXIS}
      yAxis={[HIDDEN_AXIS]}
    >
      {({ points, chartBounds, canvasSize }) => {
        const barWidth = (canvasSize.width / meanScores.length) * BAR_WIDTH_RATIO;
        const shape = { chartBounds, barWidth, roundedCorners: ROUNDED_TOP };
        return (
          <>
            <Bar {...shape} points={points.track} color={colors.surfaceMuted} />
            {points.meanScore.map((point) => (
              <Bar
                key={point.xValue}
                {...shape}
                points={[point]}
                color={interpolateColors(point.yValue ?? 0, [...MOOD_SCORES], scaleColors)}
              />
            ))}
          </>
        );
      }}
    </CartesianChart>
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
      <FittedLabel style={{ color: colors.text }}>
        {summary ? formatMeanScore(summary.meanScore, formatter) : MISSING_VALUE}
      </FittedLabel>
      <FittedLabel>{shortLabel}</FittedLabel>
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: { height: 120, pointerEvents: 'none' },
  labels: { flexDirection: 'row' },
});
