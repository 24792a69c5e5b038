import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import { spacing } from './theme-tokens';

interface NoticeRowProps {
  message: string;
  /** The next step, usually a `Button`. */
  children?: ReactNode;
}

/** A row of a `Section` that explains why a setting has no effect. */
export function NoticeRow({ message, children }: NoticeRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Column gap="md" style={[styles.row, { backgroundColor: colors.accentMuted }]}>
      <Text accessibilityLiveRegion="polite" variant="callout">
        {message}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.lg },
});
