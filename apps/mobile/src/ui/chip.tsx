import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import { MIN_TOUCH_SIZE, radius, spacing } from './theme-tokens';
import { Touchable } from './touchable';

interface ChipProps {
  role: 'checkbox' | 'radio' | 'button';
  label: string;
  /** Replaces an abbreviated `label` for screen readers. */
  accessibleName?: string;
  icon?: LucideIcon;
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({
  role,
  label,
  accessibleName,
  icon,
  isSelected,
  onPress,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const unselectedForeground = role === 'button' ? 'accent' : 'text';
  const foreground = isSelected ? 'onAccent' : unselectedForeground;
  return (
    <Touchable
      role={role}
      aria-label={accessibleName ?? label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <Row
        gap="xs"
        style={[styles.chip, { backgroundColor: isSelected ? colors.accent : colors.surfaceMuted }]}
      >
        {icon && <Icon icon={icon} color={foreground} size={16} />}
        <Text variant="callout" color={foreground}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
  },
});
