import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from './theme';
import { type ColorToken, typography } from './theme-tokens';

// Large styles grow less than body text, as the system's own do.
const MAX_LARGE_TEXT_SCALE = 1.4;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorToken;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const isLarge = variant === 'display' || variant === 'title';
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? MAX_LARGE_TEXT_SCALE : undefined}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}
