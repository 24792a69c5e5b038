import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Field } from './field';
import { TextInput, type TextInputProps } from './text-input';
import { useTheme } from './theme';
import { MIN_TOUCH_SIZE, radius, spacing } from './theme-tokens';

export function TextField({
  error,
  ...props
}: Omit<TextInputProps, 'style'> & { error?: string }): ReactNode {
  const { colors } = useTheme();
  const borderColor = error === undefined ? colors.border : colors.danger;
  return (
    <Field label={props.label} error={error}>
      <TextInput
        style={[styles.input, { borderColor, backgroundColor: colors.surface }]}
        {...props}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.md,
  },
});
