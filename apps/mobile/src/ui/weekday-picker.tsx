import type { Weekday } from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../i18n/language-provider';
import { Row } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import { radius, spacing } from './theme-tokens';
import { Touchable } from './touchable';

interface WeekdayPickerProps {
  /** The accessible name of the group. */
  label: string;
  weekdays: Weekday[];
  onChange: (weekdays: Weekday[]) => void;
}

export function WeekdayPicker({ label, weekdays, onChange }: WeekdayPickerProps): ReactNode {
  const { colors } = useTheme();
  const formatter = useFormatter();
  return (
    <Row collapsable={false} role="group" aria-label={label} gap="xs">
      {formatter.orderedWeekdays.map((weekday) => {
        const isSelected = weekdays.includes(weekday);
        const otherWeekdays = weekdays.filter((other) => other !== weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={formatter.formatWeekday(weekday)}
            aria-checked={isSelected}
            hitSlop={spacing.xs / 2}
            onPress={() => onChange(isSelected ? otherWeekdays : [...weekdays, weekday].sort())}
            style={[
              styles.weekday,
              { backgroundColor: isSelected ? colors.accent : colors.surfaceMuted },
            ]}
          >
            <Text variant="headline" color={isSelected ? 'onAccent' : 'text'}>
              {formatter.formatWeekday(weekday, 'weekdayNarrow')}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  weekday: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
});
