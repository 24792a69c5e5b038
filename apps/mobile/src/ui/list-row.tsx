import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Spinner } from './spinner';
import { Text } from './text';
import { useTheme } from './theme';
import { spacing } from './theme-tokens';
import { Touchable } from './touchable';

interface RowLabelProps {
  title: string;
  description?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
}

/** A row that is not itself a control. */
export function ListRow({
  title,
  description,
  icon,
  isDestructive,
  trailing,
}: RowLabelProps & { trailing?: ReactNode }): ReactNode {
  return (
    <Row style={styles.row}>
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'accent'} />}
      <Column fill>
        <Text color={isDestructive ? 'danger' : 'text'}>{title}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </Column>
      {trailing}
    </Row>
  );
}

interface ButtonRowProps extends RowLabelProps {
  onPress: () => void;
  disabled?: boolean;
  isPending?: boolean;
  /** Defaults to a chevron. */
  trailing?: ReactNode;
}

export function ButtonRow({
  onPress,
  disabled,
  isPending,
  trailing = <Icon icon={ChevronRight} size={20} />,
  ...label
}: ButtonRowProps): ReactNode {
  return (
    <Touchable
      role="button"
      aria-busy={isPending}
      disabled={disabled || isPending}
      onPress={onPress}
    >
      <ListRow {...label} trailing={isPending ? <Spinner /> : trailing} />
    </Touchable>
  );
}

interface RadioRowProps extends RowLabelProps {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, onPress, ...label }: RadioRowProps): ReactNode {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      <ListRow {...label} trailing={isSelected && <Icon icon={Check} color="accent" />} />
    </Touchable>
  );
}

interface SwitchRowProps extends RowLabelProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the control: `Switch` is below the minimum touch size and ignores `aria-label`. */
export function SwitchRow({ value, onValueChange, disabled, ...label }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label.title}
      accessibilityHint={label.description}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
    >
      <ListRow
        {...label}
        trailing={
          <View aria-hidden style={styles.switch}>
            <Switch
              focusable={false}
              value={value}
              trackColor={{ true: colors.accent, false: colors.border }}
              thumbColor={colors.switchThumb}
              ios_backgroundColor={colors.border}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  switch: { pointerEvents: 'none' },
});
