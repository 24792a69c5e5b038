import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../ui/theme';
import type { ColorToken } from '../../ui/theme-tokens';

const SIZE = 64;
const STROKE_WIDTH = 6;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

interface ProgressRingProps {
  /** The accessible name. */
  label: string;
  value: number;
  maxValue: number;
  color: ColorToken;
  /** Drawn at the center. */
  children: ReactNode;
}

export function ProgressRing({
  label,
  value,
  maxValue,
  color,
  children,
}: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maxValue}
      aria-valuenow={value}
    >
      <Svg width={SIZE} height={SIZE}>
        <Circle {...CIRCLE_PROPS} stroke={colors.surfaceMuted} />
        {value > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * value) / maxValue, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
});
