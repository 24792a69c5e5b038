import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';
import { useTheme } from './theme';
import { type ColorToken, radius, spacing } from './theme-tokens';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'destructive' | 'destructivePrimary';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorToken; background?: ColorToken }> = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'accent', background: 'accentMuted' },
  plain: { foreground: 'accent' },
  destructive: { foreground: 'danger' },
  destructivePrimary: { foreground: 'onAccent', background: 'danger' },
};

interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers, where several buttons share a label. */
  accessibleName?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  disabled?: boolean;
  isPending?: boolean;
}

export function Button({
  label,
  accessibleName,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  isPending,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      role="button"
      aria-label={accessibleName ?? label}
      aria-busy={isPending}
      disabled={disabled || isPending}
      onPress={onPress}
      style={[styles.button, background && { backgroundColor: colors[background] }]}
    >
      {isPending && <Spinner color={foreground} />}
      {icon && !isPending && <Icon icon={icon} color={foreground} size={20} />}
      <Text variant="headline" color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
});
