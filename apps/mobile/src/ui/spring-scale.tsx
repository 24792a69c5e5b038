import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { ReduceMotion, useAnimatedStyle, withSpring } from 'react-native-reanimated';

const SPRING_CONFIG = { duration: 250, dampingRatio: 0.45, reduceMotion: ReduceMotion.System };

interface SpringScaleProps extends Pick<ViewProps, 'style' | 'children'> {
  scale: number;
}

/** Animates each change of `scale` with a short spring, except under Reduce Motion. */
export function SpringScale({ scale, style, children }: SpringScaleProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(scale, SPRING_CONFIG) }],
  }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
