import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { type ColorToken, MIN_TOUCH_SIZE } from './theme-tokens';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'accent',
  disabled,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={styles.button}
    >
      <Icon icon={icon} color={disabled ? 'textSecondary' : color} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
