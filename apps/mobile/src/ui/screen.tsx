import { useHeaderHeight } from '@react-navigation/elements';
import type { ReactNode, Ref } from 'react';
import { FlatList, type FlatListProps, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from './theme';
import { spacing } from './theme-tokens';

/** Fills the screen below the navigation bar, and shrinks to stay above the keyboard. */
export function KeyboardSafeView({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={useHeaderHeight()}
      style={styles.fill}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

/** Returns the padding that keeps the last element of a screen above the home indicator. */
export function useBottomPadding(): { paddingBottom: number } {
  return { paddingBottom: useSafeAreaInsets().bottom + spacing.lg };
}

interface FooterProps {
  /** The main action. It stays visible below the content and above the keyboard. */
  footer?: ReactNode;
}

export function ScrollScreen({
  children,
  footer,
  ref,
}: FooterProps & { children: ReactNode; ref?: Ref<ScrollView> }): ReactNode {
  const bottomPadding = useBottomPadding();
  return (
    <KeyboardSafeView>
      <ScrollView
        ref={ref}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !footer && bottomPadding]}
      >
        {children}
      </ScrollView>
      <Footer footer={footer} />
    </KeyboardSafeView>
  );
}

/** A virtualized list with the same margins as `ScrollScreen`. */
export function ListScreen<Item>({
  footer,
  ...listProps
}: FooterProps & FlatListProps<Item>): ReactNode {
  const bottomPadding = useBottomPadding();
  return (
    <KeyboardSafeView>
      <FlatList
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.listContent, !footer && bottomPadding]}
        {...listProps}
      />
      <Footer footer={footer} />
    </KeyboardSafeView>
  );
}

function Footer({ footer }: FooterProps): ReactNode {
  const bottomPadding = useBottomPadding();
  const { colors } = useTheme();
  return footer ? (
    <View style={[styles.footer, { borderColor: colors.divider }, bottomPadding]}>{footer}</View>
  ) : null;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { padding: spacing.lg, gap: spacing.lg },
  listContent: { padding: spacing.lg, gap: spacing.sm },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    gap: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
