import type { MoodScore } from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';
import { useTheme } from '../../ui/theme';
import { darkTheme } from '../../ui/theme-tokens';

// Coordinates are in a 150×100 view box.
const DISC_CENTER = { cx: 103, cy: 50 };
const GROOVE_RADII = [24, 30, 36, 42];
const WAVEFORM_AMPLITUDES: Record<MoodScore, number[]> = {
  1: [1, 2, 4, 6, 7, 6, 4, 2, 1],
  2: [1, 3, 2, 6, 5, 10, 8, 14, 17],
  3: [8, 14, 8, 14, 8, 14, 8, 14, 8],
  4: [4, 12, 20, 10, 16, 24, 12, 17, 5],
  5: [10, 24, 15, 32, 20, 29, 13, 26, 11],
};

/** A decorative record and its sleeve, whose color and waveform follow `score`. */
export function PlaylistArtwork({ score }: { score: MoodScore }): ReactNode {
  const { colors, moodColors } = useTheme();
  const { fill, glyph } = moodColors[score];
  // The record is dark in both themes.
  const { divider: discColor, background: grooveColor } = darkTheme.colors;
  return (
    <View aria-hidden style={styles.artwork}>
      <Svg width="100%" height="100%" viewBox="0 0 150 100">
        <Circle {...DISC_CENTER} r={47} fill={discColor} />
        {GROOVE_RADII.map((radius) => (
          <Circle
            key={radius}
            {...DISC_CENTER}
            r={radius}
            fill="none"
            stroke={grooveColor}
            strokeWidth={0.6}
          />
        ))}
        <Circle {...DISC_CENTER} r={16} fill={darkTheme.colors.accent} />
        <Circle {...DISC_CENTER} r={1.8} fill={colors.surface} />
        <Rect width={100} height={100} rx={8} fill={fill} />
        {WAVEFORM_AMPLITUDES[score].map((amplitude, index) => {
          const x = 18 + index * 8;
          return (
            <Line
              key={x}
              x1={x}
              x2={x}
              y1={50 - amplitude}
              y2={50 + amplitude}
              stroke={glyph}
              strokeWidth={4}
              strokeLinecap="round"
            />
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { alignSelf: 'center', width: '100%', maxWidth: 300, aspectRatio: 1.5 },
});
