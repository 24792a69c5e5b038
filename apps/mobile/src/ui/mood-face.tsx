import type { MoodScore } from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from './theme';

const OPEN_EYES = 'M17 18.5v3M31 18.5v3';

// Paths in a 48×48 view box.
const FACE_PATHS: Record<MoodScore, { eyes: string; mouth: string; isMouthOpen?: boolean }> = {
  1: { eyes: 'M13 22q4 .5 6.5-3M35 22q-4 .5-6.5-3', mouth: 'M17 33.5q7-7.5 14 0' },
  2: { eyes: 'M17 19.5v3M31 19.5v3', mouth: 'M18 32.5q6-3.5 12 0' },
  3: { eyes: OPEN_EYES, mouth: 'M18 31h12' },
  4: { eyes: OPEN_EYES, mouth: 'M16.5 29q7.5 7 15 0' },
  5: {
    eyes: 'M13.5 20.5q3.5-5 7 0M27.5 20.5q3.5-5 7 0',
    mouth: 'M16.5 28h15a7.5 7.5 0 0 1-15 0z',
    isMouthOpen: true,
  },
};

interface MoodFaceProps {
  /** Null draws the empty circle of a day without a check-in. */
  score: MoodScore | null;
  size: number;
}

/** A decorative drawing. The control around it names the mood. */
export function MoodFace({ score, size }: MoodFaceProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        {score === null ? (
          <Circle cx={24} cy={24} r={23} fill={colors.moodEmpty} />
        ) : (
          <FaceShapes score={score} />
        )}
      </Svg>
    </View>
  );
}

function FaceShapes({ score }: { score: MoodScore }): ReactNode {
  const { fill, glyph, outline } = useTheme().moodColors[score];
  const { eyes, mouth, isMouthOpen } = FACE_PATHS[score];
  return (
    <>
      <Circle cx={24} cy={24} r={23} fill={fill} stroke={outline} />
      <G stroke={glyph} strokeWidth={2.6} strokeLinecap="round" strokeLinejoin="round">
        <Path d={eyes} fill="none" />
        <Path d={mouth} fill={isMouthOpen ? glyph : 'none'} />
      </G>
    </>
  );
}
