import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import { radius, spacing } from './theme-tokens';

export function Badge({ label, icon }: { label: string; icon?: LucideIcon }): ReactNode {
  const { colors } = useTheme();

  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors.accentMuted }]}>
      {icon && <Icon icon={icon} color="accent" size={13} />}
      <Text variant="caption" color="accent" style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radius.full },
  label: { fontWeight: '600' },
});
