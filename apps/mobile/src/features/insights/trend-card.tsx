import { MOOD_SCORES, type MoodTrend } from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CartesianChart, Line } from 'victory-native';
import { useFormatter } from '../../i18n/language-provider';
import { formatMeanScore } from '../../i18n/score-summary-text';
import { HIDDEN_AXIS } from '../../ui/chart-axis';
import { ChartCard } from '../../ui/chart-card';
import { FittedLabel } from '../../ui/fitted-label';
import { Column } from '../../ui/layout';
import { MoodFace } from '../../ui/mood-face';
import { useTheme } from '../../ui/theme';

const FACE_SIZE = 20;

export function TrendCard({ trend }: { trend: MoodTrend }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const summary = t('insights.trend.summary', {
    days: trend.windowDayCount,
    first: formatMeanScore(trend.first.meanScore, formatter),
    last: formatMeanScore(trend.last.meanScore, formatter),
  });
  return (
    <ChartCard title={t('insights.trend.title')} summary={summary}>
      <Column>
        <TrendChart points={trend.points} />
        <View style={styles.dateAxis}>
          <FittedLabel>{formatter.formatDate(trend.first.date, 'medium')}</FittedLabel>
          <FittedLabel>{formatter.formatDate(trend.last.date, 'medium')}</FittedLabel>
        </View>
      </Column>
    </ChartCard>
  );
}

function TrendChart({ points }: Pick<MoodTrend, 'points'>): ReactNode {
  const { colors } = useTheme();
  const means = points.flatMap(({ meanScore }) => meanScore ?? []);
  // Whole scores, at least one apart: the chart would round other bounds away from the faces.
  const minScore = Math.min(Math.floor(Math.min(...means)), Math.max(...MOOD_SCORES) - 1);
  const maxScore = Math.max(Math.ceil(Math.max(...means)), minScore + 1);
  const axisScores = MOOD_SCORES.filter((score) => score >= minScore && score <= maxScore);
  return (
    <View aria-hidden style={styles.chart}>
      <View style={styles.scoreAxis}>
        {axisScores.map((score) => (
          <MoodFace key={score} score={score} size={FACE_SIZE} />
        ))}
      </View>
      <Column fill>
        <CartesianChart
          data={points.map(({ meanScore }, index) => ({ index, meanScore }))}
          xKey="index"
          yKeys={['meanScore']}
          domain={{ y: [minScore, maxScore] }}
          padding={FACE_SIZE / 2}
          xAxis={HIDDEN_AXIS}
          yAxis={[
            { tickValues: axisScores, lineColor: colors.divider, lineWidth: 1, labelOffset: 0 },
          ]}
          // As a child, the line would be clipped where it touches a bound.
          renderOutside={(chart) => (
            <Line
              points={chart.points.meanScore}
              color={colors.accent}
              curveType="monotoneX"
              strokeWidth={2.5}
              strokeCap="round"
              strokeJoin="round"
            />
          )}
        >
          {() => null}
        </CartesianChart>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: 150, flexDirection: 'row', pointerEvents: 'none' },
  scoreAxis: { flexDirection: 'column-reverse', justifyContent: 'space-between' },
  dateAxis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginLeft: FACE_SIZE,
    paddingHorizontal: FACE_SIZE / 2,
  },
});
