import { canActivateHabit, getReadOnlyHabitIds, type HabitInput } from '@mood-habit-journal/domain';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type HabitSummary, observeHabitSummaries } from '../../database/habit-summaries';
import { useIsPaid, useToday } from '../../hooks/app-contexts';
import { useLastDefined } from '../../hooks/use-last-defined';
import { useFocusedQuery } from '../../hooks/use-query';
import { useAppNavigation } from '../../navigation/routes';
import { IconButton } from '../../ui/icon-button';
import { Column } from '../../ui/layout';
import { LoadingState } from '../../ui/loading-state';
import { ListScreen } from '../../ui/screen';
import { TabHeader } from '../../ui/tab-header';
import { ActiveHabitsFooter } from './active-habits-footer';
import { HabitLimitNotice } from './habit-limit-notice';
import { HabitRow } from './habit-row';
import { ReorderRow } from './reorder-row';

/** The list item between the active and the archived habits. */
const FOOTER_ITEM = 'footer';
type ListItem = HabitSummary | typeof FOOTER_ITEM;

export function HabitsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isPaid = useIsPaid();
  const summaries = useLastDefined(useFocusedQuery(observeHabitSummaries, useToday()));
  const [isReordering, setIsReordering] = useState(false);
  if (!summaries) {
    return <LoadingState />;
  }

  const habits = summaries.map((summary) => summary.habit);
  const readOnlyIds = getReadOnlyHabitIds(habits, isPaid);
  const activeSummaries = summaries.filter(({ habit }) => !habit.archived);
  const archivedSummaries = summaries.filter(({ habit }) => habit.archived);

  function addHabit(initialInput?: HabitInput): void {
    if (canActivateHabit(habits, isPaid)) {
      navigation.navigate('HabitForm', { initialInput });
    } else {
      navigation.navigate('Paywall', { feature: 'habits' });
    }
  }

  if (isReordering) {
    return (
      <ListScreen
        data={activeSummaries}
        keyExtractor={getItemKey}
        ListHeaderComponent={
          <TabHeader title={t('app.tabs.Habits')}>
            <IconButton icon={Check} label={t('app.done')} onPress={() => setIsReordering(false)} />
          </TabHeader>
        }
        renderItem={({ item: { habit }, index }) => (
          <ReorderRow
            habit={habit}
            index={index}
            habitCount={activeSummaries.length}
            isReadOnly={readOnlyIds.has(habit.id)}
          />
        )}
      />
    );
  }

  return (
    <ListScreen<ListItem>
      data={[...activeSummaries, FOOTER_ITEM, ...archivedSummaries]}
      keyExtractor={getItemKey}
      ListHeaderComponent={
        <Column gap="sm">
          <TabHeader title={t('app.tabs.Habits')}>
            {activeSummaries.length > 1 && (
              <IconButton
                icon={ArrowUpDown}
                label={t('habits.reorder.start')}
                onPress={() => setIsReordering(true)}
              />
            )}
            {activeSummaries.length > 0 && (
              <IconButton icon={Plus} label={t('habits.add')} onPress={addHabit} />
            )}
          </TabHeader>
          {readOnlyIds.size > 0 && <HabitLimitNotice isExceeded />}
        </Column>
      }
      renderItem={({ item }) =>
        item === FOOTER_ITEM ? (
          <ActiveHabitsFooter habits={habits} onAdd={addHabit} />
        ) : (
          <HabitRow summary={item} isReadOnly={readOnlyIds.has(item.habit.id)} />
        )
      }
    />
  );
}

function getItemKey(item: ListItem): string {
  return item === FOOTER_ITEM ? item : `habit/${item.habit.id}`;
}
