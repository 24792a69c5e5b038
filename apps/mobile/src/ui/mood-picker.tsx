import { MOOD_SCORES, type MoodScore } from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../hooks/app-contexts';
import { Column } from './layout';
import { MoodFace } from './mood-face';
import { Text } from './text';
import { useTheme } from './theme';
import { radius } from './theme-tokens';
import { Touchable } from './touchable';

const NARROW_WINDOW_WIDTH = 370;

interface MoodPickerProps {
  label: string;
  selectedScore: MoodScore | null;
  onSelect: (score: MoodScore) => void;
}

export function MoodPicker({ label, selectedScore, onSelect }: MoodPickerProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { colors } = useTheme();
  const faceSize = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 42 : 52;

  function selectScore(score: MoodScore): void {
    haptics.playSelection();
    onSelect(score);
  }

  return (
    <Column gap="xs">
      <View role="radiogroup" aria-label={label} style={styles.faces}>
        {MOOD_SCORES.map((score) => (
          <Touchable
            key={score}
            role="radio"
            aria-label={t(`mood.score.${score}`)}
            aria-checked={score === selectedScore}
            onPress={() => selectScore(score)}
            style={[
              styles.ring,
              { borderColor: score === selectedScore ? colors.accent : colors.surface },
            ]}
          >
            <MoodFace score={score} size={faceSize} />
          </Touchable>
        ))}
      </View>
      {selectedScore !== null && (
        <Text variant="headline" color="accent" align="center">
          {t(`mood.score.${selectedScore}`)}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  faces: { flexDirection: 'row', justifyContent: 'space-between' },
  ring: { padding: 1, borderWidth: 3, borderRadius: radius.full },
});
