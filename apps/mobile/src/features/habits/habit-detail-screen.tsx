import { getReadOnlyHabitIds, type Habit } from '@mood-habit-journal/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { observeHabitHistory } from '../../database/habit-history';
import { observeHabits } from '../../database/habits';
import { useIsPaid, useToday } from '../../hooks/app-contexts';
import { useLastDefined } from '../../hooks/use-last-defined';
import { useFocusedQuery } from '../../hooks/use-query';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { HabitBadge } from '../../ui/habit-badge';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { LoadingState } from '../../ui/loading-state';
import { ScrollScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { HabitActions } from './habit-actions';
import { HabitCalendar } from './habit-calendar';
import { HabitLimitNotice } from './habit-limit-notice';
import { HabitStatistics } from './habit-statistics';
import { useHabitSubtitle } from './use-habit-subtitle';

export function HabitDetailScreen({ route }: ScreenProps<'HabitDetail'>): ReactNode {
  const { habitId } = route.params;
  const isPaid = useIsPaid();
  const habits = useFocusedQuery(observeHabits);
  const history = useLastDefined(useFocusedQuery(observeHabitHistory, habitId, useToday()));
  // `history` is null between the deletion of the habit and the closing of this screen.
  if (!habits || !history) {
    return <LoadingState />;
  }

  const { habit, logs } = history;
  const isReadOnly = getReadOnlyHabitIds(habits, isPaid).has(habitId);
  return (
    <ScrollScreen>
      <DetailHeader habit={habit} isReadOnly={isReadOnly} />
      {isReadOnly && <HabitLimitNotice isExceeded />}
      <HabitStatistics habit={habit} logs={logs} />
      <HabitCalendar habit={habit} logs={logs} isWritable={!isReadOnly && !habit.archived} />
      <HabitActions habit={habit} />
    </ScrollScreen>
  );
}

function DetailHeader({ habit, isReadOnly }: { habit: Habit; isReadOnly: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const subtitle = useHabitSubtitle(habit, isReadOnly);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: isReadOnly
        ? undefined
        : () => (
            <IconButton
              icon={Pencil}
              label={t('habits.form.editTitle')}
              onPress={() => navigation.navigate('HabitForm', { habitId: habit.id })}
            />
          ),
    });
  }, [navigation, t, habit.id, isReadOnly]);

  return (
    <Row>
      <HabitBadge icon={habit.icon} color={habit.color} size={52} />
      <Column fill>
        <Text role="heading" variant="title">
          {habit.name}
        </Text>
        <Text variant="callout" color="textSecondary">
          {subtitle}
        </Text>
      </Column>
    </Row>
  );
}
