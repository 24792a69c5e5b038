import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTheme } from './theme';
import { spacing } from './theme-tokens';

/** Unlike `ScrollScreen`, it also renders outside a navigator. */
export function CenteredScreen({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.xxl },
});
