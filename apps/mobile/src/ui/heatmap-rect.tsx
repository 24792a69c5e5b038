import type { MoodScore } from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { Rect, type RectProps } from 'react-native-svg';
import { useTheme } from './theme';

/** One day of a heatmap, inside an `Svg`. A null `score` is a day without a check-in. */
export function HeatmapRect({
  score,
  ...props
}: RectProps & { score: MoodScore | null }): ReactNode {
  const { colors, moodColors } = useTheme();
  const { fill, outline } =
    score === null ? { fill: colors.moodEmpty, outline: colors.moodEmpty } : moodColors[score];
  return <Rect fill={fill} stroke={outline} {...props} />;
}
