import type { FactorSummary } from '@mood-habit-journal/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getFactorLabel } from '../i18n/factor-label';
import { useFormatter } from '../i18n/language-provider';
import { EvidenceLabel, getEvidenceColor } from './evidence-label';
import { FactorBadge } from './factor-badge';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import { radius, spacing } from './theme-tokens';
import { Touchable } from './touchable';

export const BAR_THICKNESS = 10;

interface FactorRowProps {
  summary: FactorSummary;
  onPress: () => void;
  onHeightChange: (height: number) => void;
}

/** The text of one bar. Its bottom edge is the empty track on which the chart draws the bar. */
export function FactorRow({ summary, onPress, onHeightChange }: FactorRowProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { colors } = useTheme();
  const { factor, sameDay, nextDay } = summary;
  return (
    <Touchable
      role="button"
      onPress={onPress}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={styles.row}
    >
      <Row>
        <FactorBadge factor={factor} />
        <Column fill>
          <Text>{getFactorLabel(factor, t)}</Text>
        </Column>
        <Row gap="xs">
          <Text variant="headline" color={getEvidenceColor(sameDay.evidenceLevel)}>
            {formatter.formatGap(sameDay.moodGap)}
          </Text>
          <Icon icon={ChevronRight} size={16} />
        </Row>
      </Row>
      <View style={styles.captions}>
        {sameDay.moodGap === 0 ? (
          <Text variant="caption" color="textSecondary">
            {t('insights.patterns.noDifference')}
          </Text>
        ) : (
          <EvidenceLabel level={sameDay.evidenceLevel} />
        )}
        <Text variant="caption" color="textSecondary">
          {t('insights.patterns.dayCounts', {
            withCount: sameDay.withFactor.dayCount,
            withoutCount: sameDay.withoutFactor.dayCount,
          })}
        </Text>
        {nextDay && (
          <Text variant="caption" color="accent">
            {t('insights.patterns.nextDay', {
              gap: formatter.formatGap(nextDay.moodGap),
              evidence: t(`insights.evidence.${nextDay.evidenceLevel}`),
            })}
          </Text>
        )}
      </View>
      <View style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
        <View style={[styles.zeroLine, { backgroundColor: colors.border }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  track: { height: BAR_THICKNESS, alignItems: 'center', borderRadius: radius.full },
  zeroLine: { width: 1, height: BAR_THICKNESS },
});
