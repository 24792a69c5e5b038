import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import { radius, spacing } from './theme-tokens';

/** The lock on a paid item. */
export function ProBadge(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors.accentMuted }]}>
      <Icon icon={Lock} color="accent" size={13} />
      <Text variant="caption" color="accent" style={styles.label}>
        {t('app.pro')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radius.full },
  label: { fontWeight: '600' },
});
