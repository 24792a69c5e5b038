import type { FactorSummary } from '@mood-habit-journal/domain';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CartesianChart, HorizontalBar } from 'victory-native';
import { HIDDEN_AXIS } from './chart-axis';
import { BAR_THICKNESS, FactorRow } from './factor-row';
import { Column } from './layout';
import { useTheme } from './theme';
import { spacing } from './theme-tokens';

// A canvas per row is slow to mount, and one canvas for 40 rows can exceed the texture size limit.
const ROWS_PER_CANVAS = 8;
const ROW_GAP = 'xl';
const MIN_AXIS_LIMIT = 1;
const ROUNDED_END = { topRight: BAR_THICKNESS, bottomRight: BAR_THICKNESS };

interface FactorBarsProps {
  summaries: FactorSummary[];
  onSelect: (factorId: string) => void;
}

/** One row per factor, with its same-day mood gap as a bar on a shared axis. */
export function FactorBars({ summaries, onSelect }: FactorBarsProps): ReactNode {
  const gapSizes = summaries.map(({ sameDay }) => Math.abs(sameDay.moodGap));
  const groups = Array.from({ length: Math.ceil(summaries.length / ROWS_PER_CANVAS) }, (_, index) =>
    summaries.slice(index * ROWS_PER_CANVAS, (index + 1) * ROWS_PER_CANVAS),
  );
  return (
    <Column gap={ROW_GAP}>
      {groups.map((group, index) => (
        <FactorBarGroup
          key={index}
          summaries={group}
          axisLimit={Math.max(MIN_AXIS_LIMIT, ...gapSizes)}
          onSelect={onSelect}
        />
      ))}
    </Column>
  );
}

/** Draws one chart over its rows. Text wraps, so each bar is placed by the measured row heights. */
function FactorBarGroup({
  summaries,
  axisLimit,
  onSelect,
}: FactorBarsProps & { axisLimit: number }): ReactNode {
  const { colors } = useTheme();
  const [rowHeights, setRowHeights] = useState<Record<string, number>>({});

  const getBarCenterY = (rowIndex: number): number =>
    summaries
      .slice(0, rowIndex + 1)
      .reduce((sum, { factorId }) => sum + (rowHeights[factorId] ?? 0), 0) +
    rowIndex * spacing[ROW_GAP] -
    BAR_THICKNESS / 2;

  return (
    <Column gap={ROW_GAP}>
      {summaries.map((summary) => (
        <FactorRow
          key={summary.factorId}
          summary={summary}
          onPress={() => onSelect(summary.factorId)}
          onHeightChange={(height) =>
            setRowHeights((heights) => ({ ...heights, [summary.factorId]: height }))
          }
        />
      ))}
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.chart]}>
        <CartesianChart
          orientation="horizontal"
          data={summaries.map(({ factorId, sameDay }) => ({ factorId, moodGap: sameDay.moodGap }))}
          xKey="factorId"
          yKeys={['moodGap']}
          domain={{ x: [-axisLimit, axisLimit] }}
          xAxis={HIDDEN_AXIS}
          yAxis={[HIDDEN_AXIS]}
        >
          {({ points, chartBounds }) =>
            points.moodGap.map((point, index) => {
              const isTentative = summaries[index]?.sameDay.evidenceLevel === 'early';
              return (
                <HorizontalBar
                  key={point.xValue}
                  points={[{ ...point, y: getBarCenterY(index) }]}
                  chartBounds={chartBounds}
                  barWidth={isTentative ? BAR_THICKNESS / 2 : BAR_THICKNESS}
                  color={isTentative ? colors.border : colors.accent}
                  roundedCorners={ROUNDED_END}
                />
              );
            })
          }
        </CartesianChart>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: { pointerEvents: 'none' },
});
