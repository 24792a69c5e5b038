import type { ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { Text } from './text';

const MAX_FONT_SCALE = 1.4;

/** One line of text in a chart's fixed grid. It shrinks to fit its cell. */
export function ChartLabel({ style, ...props }: TextProps): ReactNode {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      align="center"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.label, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 12 },
});
