import type { ReactNode, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { useTheme } from './theme';
import { typography } from './theme-tokens';

export interface TextInputProps extends NativeTextInputProps {
  /** The accessible name. */
  label: string;
  ref?: Ref<NativeTextInput>;
}

/** A themed input without a border or a visible label. Forms use `TextField`. */
export function TextInput({ label, style, ...props }: TextInputProps): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <NativeTextInput
      aria-label={label}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      style={[{ color: colors.text, fontSize: typography.body.fontSize }, style]}
      {...props}
    />
  );
}
