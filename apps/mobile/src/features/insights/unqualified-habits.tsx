import { MIN_GROUP_DAY_COUNT, type UnqualifiedHabit } from '@mood-habit-journal/domain';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HabitBadge } from '../../ui/habit-badge';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme-tokens';

export function UnqualifiedHabits({ habits }: { habits: UnqualifiedHabit[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="md" style={{ paddingTop: spacing.xs }}>
      {habits.map((item) => (
        <Row key={item.habit.id} accessible>
          <HabitBadge icon={item.habit.icon} color={item.habit.color} />
          <Column fill>
            <Text>{item.habit.name}</Text>
            <Text variant="caption" color="textSecondary">
              {formatMissingDays(item, t)}
            </Text>
          </Column>
        </Row>
      ))}
      <Text variant="caption" color="textSecondary">
        {t('insights.unqualified.footnote', { minimum: MIN_GROUP_DAY_COUNT })}
      </Text>
    </Column>
  );
}

function formatMissingDays(
  { missingWithDayCount, missingWithoutDayCount }: UnqualifiedHabit,
  t: TFunction,
): string {
  const groups = [
    missingWithDayCount > 0 && t('insights.daysWith', { count: missingWithDayCount }),
    missingWithoutDayCount > 0 && t('insights.daysWithout', { count: missingWithoutDayCount }),
  ];
  return t('insights.unqualified.missing', { days: groups.filter(Boolean).join(' · ') });
}
