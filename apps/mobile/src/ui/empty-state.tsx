import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import { radius, spacing } from './theme-tokens';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** The next step, usually a `Button`. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Column gap="lg" style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors.accentMuted }]}>
        <Icon icon={icon} color="accent" size={32} />
      </View>
      <Column gap="xs">
        <Text role="heading" variant="headline" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="callout" color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.xl },
  badge: { alignSelf: 'center', padding: spacing.lg, borderRadius: radius.full },
});
