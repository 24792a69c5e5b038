import { EVIDENCE_LEVELS, type EvidenceLevel } from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import { type ColorToken, radius } from './theme-tokens';

export function getEvidenceColor(level: EvidenceLevel): ColorToken {
  return level === 'early' ? 'textSecondary' : 'accent';
}

/** The evidence level in words, after a meter of three dots. */
export function EvidenceLabel({ level }: { level: EvidenceLevel }): ReactNode {
  const { t } = useTranslation();
  const color = useTheme().colors[getEvidenceColor(level)];
  return (
    <Row gap="sm">
      <View aria-hidden style={styles.meter}>
        {EVIDENCE_LEVELS.map((dotLevel, index) => (
          <View
            key={dotLevel}
            style={[
              styles.dot,
              { borderColor: color },
              index <= EVIDENCE_LEVELS.indexOf(level) && { backgroundColor: color },
            ]}
          />
        ))}
      </View>
      <Text variant="caption" style={[styles.label, { color }]}>
        {t(`insights.evidence.${level}`)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', gap: 2 },
  dot: { width: 7, height: 7, borderWidth: 1, borderRadius: radius.full },
  label: { fontWeight: '600' },
});
