import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { TextInput, type TextInputProps } from '../../ui/text-input';
import { useTheme } from '../../ui/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../ui/theme-tokens';

export function SearchField({
  label,
  onChangeText,
}: Pick<TextInputProps, 'label' | 'onChangeText'>): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap="sm" style={[styles.container, { backgroundColor: colors.surfaceMuted }]}>
      <Icon icon={Search} size={20} />
      <TextInput
        role="searchbox"
        label={label}
        placeholder={label}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
        style={styles.input}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  container: {
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
  },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE },
});
