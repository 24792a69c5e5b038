import type { MoodScore } from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from './theme';
import { radius } from './theme-tokens';

const SUN_CENTER = { cx: 180, cy: 46 };
const FACE_PATH = 'M163 41q5 6 10 0M187 41q5 6 10 0M170 53q10 10 20 0';

// Back to front, in a 360×100 view box.
const HILLS: { score: MoodScore; path: string }[] = [
  { score: 4, path: 'M0 62C50 44 110 66 180 72S310 50 360 58V100H0Z' },
  { score: 3, path: 'M0 68C60 88 120 84 180 81S300 62 360 76V100H0Z' },
  { score: 2, path: 'M0 88C60 76 120 86 180 89S310 86 360 79V100H0Z' },
  { score: 1, path: 'M0 91C60 99 120 98 180 96S300 87 360 95V100H0Z' },
];

/** The decorative drawing of the app icon, in the colors of the mood scale. */
export function SunriseIllustration(): ReactNode {
  const { colors, moodColors } = useTheme();
  const { fill, glyph } = moodColors[5];
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.accentMuted }]}>
      <Svg width="100%" height="100%" viewBox="0 0 360 100" preserveAspectRatio="xMidYMid slice">
        <Circle {...SUN_CENTER} r={84} fill={colors.accent} opacity={0.08} />
        <Circle {...SUN_CENTER} r={56} fill={colors.accent} opacity={0.1} />
        <Circle {...SUN_CENTER} r={33} fill={fill} />
        <Path d={FACE_PATH} fill="none" stroke={glyph} strokeWidth={3} strokeLinecap="round" />
        {HILLS.map(({ score, path }) => (
          <Path key={score} d={path} fill={moodColors[score].fill} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 3.6, borderRadius: radius.lg, overflow: 'hidden' },
});
