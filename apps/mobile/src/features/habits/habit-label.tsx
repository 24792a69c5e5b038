import type { Habit } from '@mood-habit-journal/domain';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { HabitBadge } from '../../ui/habit-badge';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE } from '../../ui/theme-tokens';
import { useHabitSubtitle } from './use-habit-subtitle';

/** The badge, name and subtitle at the start of a list row. */
export function HabitLabel({
  habit,
  isReadOnly,
}: {
  habit: Habit;
  isReadOnly: boolean;
}): ReactNode {
  const subtitle = useHabitSubtitle(habit, isReadOnly);
  return (
    <Row fill style={{ minHeight: MIN_TOUCH_SIZE }}>
      <HabitBadge icon={habit.icon} color={habit.color} size={40} />
      <Column fill>
        <Text variant="headline">{habit.name}</Text>
        <Row gap="xs">
          {isReadOnly && <Icon icon={Lock} size={13} />}
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </Row>
      </Column>
    </Row>
  );
}
