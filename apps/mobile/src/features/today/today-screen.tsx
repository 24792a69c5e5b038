import type { LocalDate } from '@mood-habit-journal/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import Music from 'lucide-react-native/icons/music';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useToday } from '../../hooks/app-contexts';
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
import { useDateRequestListener } from './use-date-request-listener';

interface TodayScreenProps {
  /** Shown above the check-in. */
  notice: ReactNode;
  /** Shown below the journal card while today is selected. */
  insights: ReactNode;
  /** Shown last in the scroll. */
  footer: ReactNode;
}

export function TodayScreen({ notice, insights, footer }: TodayScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const draftState = useCheckInDraft();
  const scrollViewRef = useRef<ScrollView>(null);
  const [selection, setSelection] = useState({ date: today, selectedOn: today });

  const selectedDate = selection.selectedOn === today ? selection.date : today;
  const date = draftState.pinnedDate ?? selectedDate;

  async function selectDate(nextDate: LocalDate): Promise<void> {
    if (await draftState.saveDraft()) {
      setSelection({ date: nextDate, selectedOn: today });
    }
  }

  useDateRequestListener((requestedDate) => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    void selectDate(requestedDate);
  });

  return (
    <ScrollScreen ref={scrollViewRef}>
      <DayHeader date={date} onSelectDate={selectDate} />
      {notice}
      <Column key={date} gap="lg">
        <CheckInCard date={date} {...draftState} />
        <HabitChecklist date={date} />
        <JournalCard date={date} />
      </Column>
      {date === today && insights}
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
