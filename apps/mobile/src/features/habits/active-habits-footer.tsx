import {
  createBlankHabitInput,
  FREE_HABIT_LIMIT,
  getActiveHabits,
  type Habit,
  type HabitInput,
} from '@mood-habit-journal/domain';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsPaid } from '../../hooks/app-contexts';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { Section, SectionTitle } from '../../ui/section';
import { spacing } from '../../ui/theme-tokens';
import { ChallengesRow } from './challenges-row';
import { HabitLimitNotice } from './habit-limit-notice';
import { listHabitSuggestions } from './habit-suggestions';
import { SuggestionGrid } from './suggestion-lists';

const MAX_HABIT_COUNT_WITH_SUGGESTIONS = 2;

interface ActiveHabitsFooterProps {
  habits: Habit[];
  onAdd: (initialInput?: HabitInput) => void;
}

export function ActiveHabitsFooter({ habits, onAdd }: ActiveHabitsFooterProps): ReactNode {
  const { t } = useTranslation();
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
      {!isPaid && activeCount === FREE_HABIT_LIMIT && <HabitLimitNotice isExceeded={false} />}
      <Section>
        <ChallengesRow />
      </Section>
      {habits.length > activeCount && <SectionTitle title={t('habits.archivedTitle')} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.sm },
});
