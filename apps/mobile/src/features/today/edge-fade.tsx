import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/theme-tokens';

/** Fades the right edge of its parent into the card, to show that the content scrolls. */
export function EdgeFade(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="edgeFade">
            <Stop offset={0} stopColor={colors.surface} stopOpacity={0} />
            <Stop offset={1} stopColor={colors.surface} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#edgeFade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: spacing.xxl,
    pointerEvents: 'none',
  },
});
