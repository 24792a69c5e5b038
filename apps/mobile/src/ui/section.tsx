import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import { radius, spacing } from './theme-tokens';

const DIVIDER_WIDTH = 1;

interface SectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A group of rows with a divider between its direct children. */
export function Section({ title, footnote, children }: SectionProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Column gap="sm">
      {title !== undefined && <SectionTitle title={title} />}
      <View style={[styles.group, { backgroundColor: colors.surface }]}>
        <View style={styles.rows}>
          {Children.map(
            children,
            (child) =>
              child && <View style={[styles.row, { borderColor: colors.divider }]}>{child}</View>,
          )}
        </View>
      </View>
      {footnote !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </Column>
  );
}

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" variant="callout" color="textSecondary" style={styles.title}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.lg, fontWeight: '600' },
  group: { borderRadius: radius.lg, overflow: 'hidden' },
  // The negative margin clips the divider above the first row.
  rows: { marginTop: -DIVIDER_WIDTH },
  row: { borderTopWidth: DIVIDER_WIDTH },
  footnote: { paddingHorizontal: spacing.lg },
});
