import { MOOD_SCORES } from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from './layout';
import { MoodFace } from './mood-face';
import { Text } from './text';

/** The color key of a heatmap. Screen readers get each cell's mood in words instead. */
export function MoodLegend(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row aria-hidden gap="sm" style={styles.legend}>
      <Text variant="caption" color="textSecondary">
        {t('mood.score.1')}
      </Text>
      <Row gap="xs">
        {MOOD_SCORES.map((score) => (
          <MoodFace key={score} score={score} size={20} />
        ))}
      </Row>
      <Text variant="caption" color="textSecondary">
        {t('mood.score.5')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center' },
});
