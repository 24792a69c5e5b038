import type { LocalDate } from '@mood-habit-journal/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import Music from 'lucide-react-native/icons/music';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useToday } from '../../hooks/app-contexts';
import { useAppNavigation } from '../../navigation/routes';
import { Column } from '../../ui/layout';
import { ButtonRow } from '../../ui/list-row';
import { ScrollScreen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { CheckInCard } from './check-in-card';
import { DayHeader } from './day-header';
import { HabitChecklist } from './habit-checklist';
import { JournalCard } from './journal-card';
import { useCheckInDraft } from './use-check-in-draft';

interface TodayScreenProps {
  /** Shown above the check-in. */
  notice: ReactNode;
  /** Shown last in the scroll. */
  footer: ReactNode;
}

export function TodayScreen({ notice, footer }: TodayScreenProps): ReactNode {
  const { t } = useTranslation();
  const { reminderScheduler } = useServices();
  const navigation = useAppNavigation();
  const today = useToday();
  const draftState = useCheckInDraft();
  const [selection, setSelection] = useState({ date: today, selectedOn: today });

  const selectedDate = selection.selectedOn === today ? selection.date : today;
  const date = draftState.pinnedDate ?? selectedDate;

  async function selectDate(nextDate: LocalDate): Promise<void> {
    if (await draftState.saveDraft()) {
      setSelection({ date: nextDate, selectedOn: today });
    }
  }

  // A tap on a reminder opens today, even if an earlier day was selected.
  const handleReminderTap = useEffectEvent(() => void selectDate(today));
  useEffect(() => reminderScheduler.subscribe(() => handleReminderTap()), [reminderScheduler]);

  return (
    <ScrollScreen>
      <DayHeader date={date} onSelectDate={selectDate} />
      {notice}
      <Column key={date} gap="lg">
        <CheckInCard date={date} {...draftState} />
        <HabitChecklist date={date} />
        <JournalCard date={date} />
      </Column>
      <Section>
        <ButtonRow
          icon={BookOpen}
          title={t('journal.allEntries')}
          onPress={() => navigation.navigate('JournalList')}
        />
        <ButtonRow
          icon={Music}
          title={t('today.music')}
          onPress={() => navigation.navigate('Music')}
        />
      </Section>
      {footer}
    </ScrollScreen>
  );
}
