import type { ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { Text } from './text';

const MAX_FONT_SCALE = 1.4;

/** Small text that shrinks to fit a cell of fixed width. */
export function FittedLabel({ style, ...props }: TextProps): ReactNode {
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
