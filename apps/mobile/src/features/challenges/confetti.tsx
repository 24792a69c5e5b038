import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import {
  AccessibilityInfo,
  Animated,
  Easing,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useTheme } from '../../ui/theme';

const DURATION_MS = 2000;
const PARTICLE_COUNT = 36;
const PARTICLE_HEIGHT = 14;

// The fractional parts of multiples of irrational numbers spread evenly over 0 to 1.
const PARTICLES = Array.from({ length: PARTICLE_COUNT }, (_, index) => ({
  xRatio: (index * Math.SQRT2) % 1,
  yRatio: (index * Math.E) % 1,
  driftRatio: ((index * Math.LN2) % 1) - 0.5,
}));

/** Plays once over the whole window and ignores touches. Ends at once under Reduce Motion. */
export function Confetti({ onEnd }: { onEnd: () => void }): ReactNode {
  const { colors, moodColors } = useTheme();
  const { width, height } = useWindowDimensions();
  const [progress] = useState(() => new Animated.Value(0));
  const handleEnd = useEffectEvent(onEnd);

  useEffect(() => {
    let isMounted = true;
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) => {
      if (isMounted) {
        Animated.timing(progress, {
          toValue: 1,
          duration: isMotionReduced ? 0 : DURATION_MS,
          easing: Easing.out(Easing.quad),
          useNativeDriver: true,
        }).start(() => handleEnd());
      }
    });
    return () => {
      isMounted = false;
    };
  }, [progress]);

  const palette = [colors.accent, moodColors[3].fill, moodColors[4].fill, moodColors[5].fill];
  const interpolateTo = (
    outputRange: number[] | string[],
  ): Animated.AnimatedInterpolation<number | string> =>
    progress.interpolate({ inputRange: [0, 1], outputRange });
  const opacity = progress.interpolate({ inputRange: [0, 0.8, 1], outputRange: [1, 1, 0] });
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      {PARTICLES.map(({ xRatio, yRatio, driftRatio }, index) => (
        <Animated.View
          key={index}
          style={[
            styles.particle,
            {
              left: xRatio * width,
              backgroundColor: palette[index % palette.length],
              opacity,
              transform: [
                { translateX: interpolateTo([0, (driftRatio * width) / 2]) },
                {
                  translateY: interpolateTo([
                    ((yRatio - 1) * height) / 4,
                    ((2 * yRatio + 1) * height) / 4,
                  ]),
                },
                { rotate: interpolateTo(['0deg', `${driftRatio * 1440}deg`]) },
              ],
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
  particle: {
    position: 'absolute',
    top: -PARTICLE_HEIGHT,
    width: 8,
    height: PARTICLE_HEIGHT,
    borderRadius: 2,
  },
});
