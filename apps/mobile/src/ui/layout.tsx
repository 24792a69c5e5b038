import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from './theme-tokens';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Row({ gap = 'md', fill, style, ...props }: LayoutProps): ReactNode {
  return (
    <View style={[styles.row, { gap: spacing[gap] }, fill && styles.fill, style]} {...props} />
  );
}

export function Column({ gap, fill, style, ...props }: LayoutProps): ReactNode {
  return <View style={[gap && { gap: spacing[gap] }, fill && styles.fill, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
