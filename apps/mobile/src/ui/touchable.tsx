import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE } from './theme-tokens';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  role: Role;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a required role, the minimum height, pressed and disabled states. */
export function Touchable({ style, onPress, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      {...props}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
