import type { Habit } from '@mood-habit-journal/domain';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { moveHabit } from '../../database/habits';
import { useDatabase, useServices } from '../../hooks/app-contexts';
import { useAction } from '../../hooks/use-action';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { spacing } from '../../ui/theme-tokens';
import { HabitLabel } from './habit-label';

interface ReorderRowProps {
  habit: Habit;
  index: number;
  habitCount: number;
  isReadOnly: boolean;
}

export function ReorderRow({ habit, index, habitCount, isReadOnly }: ReorderRowProps): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const { haptics } = useServices();
  const move = useAction(async (offset: number) => {
    await moveHabit(database, habit.id, offset);
    haptics.playSelection();
    AccessibilityInfo.announceForAccessibility(
      t('habits.reorder.position', { position: index + offset + 1, total: habitCount }),
    );
  });
  return (
    <Card style={styles.card}>
      <HabitLabel habit={habit} isReadOnly={isReadOnly} />
      <IconButton
        icon={ArrowUp}
        label={t('habits.reorder.moveUp', { name: habit.name })}
        disabled={index === 0}
        onPress={() => move.run(-1)}
      />
      <IconButton
        icon={ArrowDown}
        label={t('habits.reorder.moveDown', { name: habit.name })}
        disabled={index === habitCount - 1}
        onPress={() => move.run(1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: spacing.md,
    paddingRight: spacing.xs,
  },
});
