import {
  addDays,
  countDaysBetween,
  getEditableRange,
  type LocalDate,
} from '@mood-habit-journal/domain';
import type { TFunction } from 'i18next';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/app-contexts';
import { useFormatter } from '../../i18n/language-provider';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { TabHeader } from '../../ui/tab-header';
import { LogYesterdayButton } from './log-yesterday-button';

interface DayHeaderProps {
  date: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

export function DayHeader({ date, onSelectDate }: DayHeaderProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const editableRange = getEditableRange(today);
  return (
    <>
      <TabHeader
        title={getDayTitle(countDaysBetween(date, today), t)}
        subtitle={formatter.formatDate(date, 'weekdayAndDate')}
      >
        <IconButton
          icon={ChevronLeft}
          label={t('today.previousDay')}
          disabled={date <= editableRange.start}
          onPress={() => onSelectDate(addDays(date, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label={t('today.nextDay')}
          disabled={date >= editableRange.end}
          onPress={() => onSelectDate(addDays(date, 1))}
        />
      </TabHeader>
      {date === today ? (
        <LogYesterdayButton onSelectDate={onSelectDate} />
      ) : (
        <Button
          variant="secondary"
          icon={CalendarCheck}
          label={t('today.backToToday')}
          onPress={() => onSelectDate(today)}
        />
      )}
    </>
  );
}

function getDayTitle(elapsedDayCount: number, t: TFunction): string {
  if (elapsedDayCount <= 0) {
    return t('today.today');
  }
  return elapsedDayCount === 1
    ? t('today.yesterday')
    : t('today.daysAgo', { count: elapsedDayCount });
}
