import {
  getHabitDayStatus,
  type Habit,
  type HabitLog,
  type LocalDate,
} from '@mood-habit-journal/domain';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/card';
import { HabitBadge } from '../../ui/habit-badge';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

interface DayHabitsCardProps {
  date: LocalDate;
  habits: Habit[];
  /** The logs of `date`. */
  logs: HabitLog[];
}

/** Lists the habits that were scheduled or done on `date`. */
export function DayHabitsCard({ date, habits, logs }: DayHabitsCardProps): ReactNode {
  const { t } = useTranslation();
  const rows = habits.flatMap((habit) => {
    const log = logs.find(({ habitId }) => habitId === habit.id);
    const isDone = log?.done ?? false;
    return isDone || getHabitDayStatus(habit, date, log) === 'missed' ? [{ habit, isDone }] : [];
  });
  if (rows.length === 0) {
    return null;
  }
  return (
    <Card title={t('app.tabs.Habits')}>
      {rows.map(({ habit, isDone }) => (
        <Row
          key={habit.id}
          accessible
          aria-label={t(isDone ? 'insights.day.habitDone' : 'insights.day.habitNotDone', {
            name: habit.name,
          })}
        >
          <HabitBadge icon={habit.icon} color={habit.color} />
          <Column fill>
            <Text color={isDone ? 'text' : 'textSecondary'}>{habit.name}</Text>
          </Column>
          {isDone ? <Icon icon={Check} color="success" /> : <Icon icon={Minus} />}
        </Row>
      ))}
    </Card>
  );
}
