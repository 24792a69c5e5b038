import { HABIT_COLORS, HABIT_ICONS, type HabitInput } from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../ui/field';
import { HabitBadge } from '../../ui/habit-badge';
import { RadioGroup } from '../../ui/radio-group';
import { useTheme } from '../../ui/theme';
import { radius, spacing } from '../../ui/theme-tokens';
import { Touchable } from '../../ui/touchable';

const COLUMN_COUNT = 6;
const OPTION_SIZE = 40;
const OUTLINE_WIDTH = 2;

/** The color and icon pickers. */
export function AppearanceFields({ control }: { control: Control<HabitInput> }): ReactNode {
  const { t } = useTranslation();
  const { habitColors } = useTheme();
  const { field: colorField } = useController({ control, name: 'color' });
  const { field: iconField } = useController({ control, name: 'icon' });
  return (
    <>
      <OptionGrid label={t('habits.form.color')}>
        {HABIT_COLORS.map((color) => (
          <Option
            key={color}
            label={t(`habits.color.${color}`)}
            isSelected={color === colorField.value}
            onPress={() => colorField.onChange(color)}
          >
            <View style={[styles.swatch, { backgroundColor: habitColors[color] }]} />
          </Option>
        ))}
      </OptionGrid>
      <OptionGrid label={t('habits.form.icon')}>
        {HABIT_ICONS.map((icon) => (
          <Option
            key={icon}
            label={t(`habits.icon.${icon}`)}
            isSelected={icon === iconField.value}
            onPress={() => iconField.onChange(icon)}
          >
            <HabitBadge icon={icon} color={colorField.value} size={OPTION_SIZE} />
          </Option>
        ))}
      </OptionGrid>
    </>
  );
}

function OptionGrid({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Field label={label}>
      <RadioGroup label={label} style={styles.grid}>
        {children}
      </RadioGroup>
    </Field>
  );
}

interface OptionProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

function Option({ label, isSelected, onPress, children }: OptionProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <View style={[styles.outline, { borderColor: isSelected ? colors.text : colors.background }]}>
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  // Rounded down, because pixel rounding of an exact sixth can wrap the last column.
  option: { flexBasis: `${Math.floor(100 / COLUMN_COUNT)}%`, flexGrow: 1, alignItems: 'center' },
  outline: {
    padding: OUTLINE_WIDTH,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: radius.md + 2 * OUTLINE_WIDTH,
  },
  swatch: { width: OPTION_SIZE, height: OPTION_SIZE, borderRadius: radius.md },
});
