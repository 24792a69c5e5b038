import { DAYS_PER_WEEK, type Habit } from '@mood-habit-journal/domain';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/language-provider';

/** Returns "Every day", a list such as "Mon · Wed", "Archived" or "Read-only". */
export function useHabitSubtitle(
  { archived, frequency, weekdays }: Habit,
  isReadOnly: boolean,
): string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (isReadOnly) {
    return t('habits.readOnly');
  }
  if (archived) {
    return t('habits.archived');
  }
  if (frequency === 'daily' || weekdays.length === DAYS_PER_WEEK) {
    return t('habits.everyDay');
  }
  return formatter.orderedWeekdays
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => formatter.formatWeekday(weekday, 'weekdayShort'))
    .join(' · ');
}
