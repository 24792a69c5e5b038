import {
  FREE_HABIT_LIMIT,
  getWritableHabits,
  isHabitDue,
  type LocalDate,
} from '@mood-habit-journal/domain';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeHabitLogs } from '../../database/habit-logs';
import { observeHabits } from '../../database/habits';
import { useIsPaid } from '../../hooks/app-contexts';
import { useQuery } from '../../hooks/use-query';
import { useAppNavigation } from '../../navigation/routes';
import { ButtonRow, ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { HabitCheckbox } from './habit-checkbox';

export function HabitChecklist({ date }: { date: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isPaid = useIsPaid();
  const habits = useQuery(observeHabits);
  const logs = useQuery(observeHabitLogs, { start: date, end: date });
  if (!habits || !logs) {
    return null;
  }

  const writableHabits = getWritableHabits(habits, isPaid);
  const dueHabits = habits.filter((habit) => !habit.archived && isHabitDue(habit, date));
  return (
    <Section title={t('today.habitsTitle')}>
      {habits.length === 0 && (
        <ButtonRow
          icon={Plus}
          title={t('today.addFirstHabit')}
          description={t('today.addFirstHabitHint')}
          onPress={() => navigation.navigate('HabitForm')}
        />
      )}
      {habits.length > 0 && dueHabits.length === 0 && <ListRow title={t('today.noHabitsDue')} />}
      {dueHabits.map((habit) => (
        <HabitCheckbox
          key={habit.id}
          habit={habit}
          date={date}
          isDone={logs.some((log) => log.habitId === habit.id && log.done)}
          isWritable={writableHabits.includes(habit)}
        />
      ))}
      {dueHabits.some((habit) => !writableHabits.includes(habit)) && (
        <ButtonRow
          icon={ArrowUpDown}
          title={t('today.chooseHabits')}
          description={t('habits.limit.reached', { limit: FREE_HABIT_LIMIT })}
          onPress={() => navigation.navigate('Tabs', { screen: 'Habits' })}
        />
      )}
    </Section>
  );
}
