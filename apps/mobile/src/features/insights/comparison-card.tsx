import { type FactorPattern, getGapDirection, roundToScore } from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/language-provider';
import { formatMeanScore } from '../../i18n/score-summary-text';
import { ChartCard } from '../../ui/chart-card';
import { EvidenceLabel } from '../../ui/evidence-label';
import { Column } from '../../ui/layout';
import { MoodFace } from '../../ui/mood-face';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { radius, spacing } from '../../ui/theme-tokens';

export function ComparisonCard({ pattern }: { pattern: FactorPattern }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { lagDays, moodGap, withFactor, withoutFactor, evidenceLevel } = pattern;
  const lagKey = lagDays === 0 ? 'sameDay' : 'nextDay';
  return (
    <ChartCard
      title={t(`insights.detail.${lagKey}.title`)}
      summary={t(`insights.detail.${lagKey}.${getGapDirection(moodGap)}`, {
        gap: formatter.formatNumber(Math.abs(moodGap), 'decimal'),
      })}
    >
      <View style={styles.groups}>
        <GroupMean
          meanScore={withFactor.meanScore}
          label={t('insights.daysWith', { count: withFactor.dayCount })}
        />
        <GroupMean
          meanScore={withoutFactor.meanScore}
          label={t('insights.daysWithout', { count: withoutFactor.dayCount })}
        />
      </View>
      {moodGap !== 0 && (
        <Column gap="xs">
          <EvidenceLabel level={evidenceLevel} />
          <Text variant="callout">{t(`insights.evidenceMeaning.${evidenceLevel}`)}</Text>
        </Column>
      )}
    </ChartCard>
  );
}

function GroupMean({ meanScore, label }: { meanScore: number; label: string }): ReactNode {
  const formatter = useFormatter();
  const { colors } = useTheme();
  return (
    <Column
      accessible
      fill
      gap="xs"
      style={[styles.group, { backgroundColor: colors.surfaceMuted }]}
    >
      <MoodFace score={roundToScore(meanScore)} size={36} />
      <Text variant="title">{formatMeanScore(meanScore, formatter)}</Text>
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  groups: { flexDirection: 'row', gap: spacing.md },
  group: { alignItems: 'center', padding: spacing.md, borderRadius: radius.md },
});
