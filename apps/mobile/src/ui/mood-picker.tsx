import { MOOD_SCORES, type MoodScore } from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useServices } from '../hooks/app-contexts';
import { FittedLabel } from './fitted-label';
import { MoodFace } from './mood-face';
import { RadioGroup } from './radio-group';
import { SpringScale } from './spring-scale';
import { useTheme } from './theme';
import { radius, spacing } from './theme-tokens';
import { Touchable } from './touchable';

const NARROW_WINDOW_WIDTH = 370;
const SELECTED_FACE_SCALE = 1.1;
const UNSELECTED_FACE_SCALE = 0.85;

interface MoodPickerProps {
  label: string;
  selectedScore: MoodScore | null;
  onSelect: (score: MoodScore) => void;
}

export function MoodPicker({ label, selectedScore, onSelect }: MoodPickerProps): ReactNode {
  const { haptics } = useServices();
  const unselectedScale = selectedScore === null ? 1 : UNSELECTED_FACE_SCALE;

  function selectScore(score: MoodScore): void {
    haptics.playSelection();
    onSelect(score);
  }

  return (
    <RadioGroup label={label} style={styles.group}>
      {MOOD_SCORES.map((score) => (
        <MoodOption
          key={score}
          score={score}
          isSelected={score === selectedScore}
          faceScale={score === selectedScore ? SELECTED_FACE_SCALE : unselectedScale}
          onPress={() => selectScore(score)}
        />
      ))}
    </RadioGroup>
  );
}

interface MoodOptionProps {
  score: MoodScore;
  isSelected: boolean;
  faceScale: number;
  onPress: () => void;
}

function MoodOption({ score, isSelected, faceScale, onPress }: MoodOptionProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const faceSize = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 42 : 52;
  const label = t(`mood.score.${score}`);
  // A label without a space shrinks instead of breaking inside a word.
  const maxLineCount = label.includes(' ') ? 2 : 1;
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <SpringScale
        scale={faceScale}
        style={[styles.ring, { borderColor: isSelected ? colors.accent : colors.surface }]}
      >
        <MoodFace score={score} size={faceSize} />
      </SpringScale>
      <FittedLabel
        numberOfLines={maxLineCount}
        style={isSelected && [styles.selectedLabel, { color: colors.accent }]}
      >
        {label}
      </FittedLabel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: 2 },
  option: { flex: 1, gap: spacing.xs },
  ring: { alignSelf: 'center', padding: 1, borderWidth: 3, borderRadius: radius.full },
  selectedLabel: { fontWeight: '600' },
});
