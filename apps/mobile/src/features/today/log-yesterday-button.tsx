import { addDays, LATE_NIGHT_END_HOUR, type LocalDate } from '@mood-habit-journal/domain';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeMoodEntry } from '../../database/mood-entries';
import { useToday } from '../../hooks/app-contexts';
import { useHourlyTime } from '../../hooks/use-hourly-time';
import { useQuery } from '../../hooks/use-query';
import { Button } from '../../ui/button';

/** Shown after midnight while yesterday has no check-in. */
export function LogYesterdayButton({
  onSelectDate,
}: {
  onSelectDate: (date: LocalDate) => void;
}): ReactNode {
  const { t } = useTranslation();
  const yesterday = addDays(useToday(), -1);
  const isLateNight = useHourlyTime().getHours() < LATE_NIGHT_END_HOUR;
  const isUnlogged = useQuery(observeMoodEntry, yesterday) === null;
  if (!isLateNight || !isUnlogged) {
    return null;
  }
  return (
    <Button
      variant="secondary"
      icon={Moon}
      label={t('today.logYesterday')}
      onPress={() => onSelectDate(yesterday)}
    />
  );
}
