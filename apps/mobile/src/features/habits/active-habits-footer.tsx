import {
  canActivateHabit,
  FREE_HABIT_LIMIT,
  getActiveHabits,
  type Habit,
  type HabitInput,
} from '@mood-habit-journal/domain';
import Sprout from 'lucide-react-native/icons/sprout';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsPaid } from '../../hooks/app-contexts';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { ButtonRow } from '../../ui/list-row';
import { Section, SectionTitle } from '../../ui/section';
import { spacing } from '../../ui/theme-tokens';
import { HabitLimitNotice } from './habit-limit-notice';
import { createBlankHabitInput, listHabitSuggestions } from './habit-presets';
import { SuggestionGrid } from './suggestion-lists';

const MAX_HABIT_COUNT_WITH_SUGGESTIONS = 2;

interface ActiveHabitsFooterProps {
  habits: Habit[];
  onAdd: (initialInput?: HabitInput) => void;
}

export function ActiveHabitsFooter({ habits, onAdd }: ActiveHabitsFooterProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isPaid = useIsPaid();
  const activeCount = getActiveHabits(habits).length;
  const suggestions =
    activeCount <= MAX_HABIT_COUNT_WITH_SUGGESTIONS ? listHabitSuggestions(habits, t) : [];
  return (
    <Column gap="lg" style={styles.container}>
      {activeCount === 0 && (
        <EmptyState icon={Sprout} title={t('habits.emptyTitle')} message={t('habits.emptyMessage')}>
          <Button label={t('habits.add')} onPress={onAdd} />
        </EmptyState>
      )}
      {suggestions.length > 0 && (
        <SuggestionGrid
          suggestions={suggestions}
          onSelect={(suggestion) =>
            onAdd({ ...createBlankHabitInput(habits.length), ...suggestion })
          }
        />
      )}
      {!canActivateHabit(habits, isPaid) && (
        <HabitLimitNotice isExceeded={activeCount > FREE_HABIT_LIMIT} />
      )}
      <Section>
        <ButtonRow
          icon={Trophy}
          title={t('challenges.title')}
          description={t('challenges.summary')}
          onPress={() => navigation.navigate('Challenges')}
        />
      </Section>
      {habits.length > activeCount && <SectionTitle title={t('habits.archivedTitle')} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.sm },
});
