import {
  getEditableRange,
  isInRange,
  type JournalEntry,
  type MoodEntry,
  type MoodTag,
} from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeAnalysisInput } from '../../database/analysis-input';
import { observeJournalEntry } from '../../database/journal-entries';
import { useToday } from '../../hooks/app-contexts';
import { useFocusedQuery } from '../../hooks/use-query';
import { useFormatter } from '../../i18n/language-provider';
import { getMoodLabel } from '../../i18n/mood-label';
import { listTagLabels } from '../../i18n/tag-label';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { useOpenCheckIn } from '../../navigation/use-open-check-in';
import { useScreenTitle } from '../../navigation/use-screen-title';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { LoadingState } from '../../ui/loading-state';
import { MoodFace } from '../../ui/mood-face';
import { ScrollScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { DayHabitsCard } from './day-habits-card';

export function DayDetailScreen({ route }: ScreenProps<'DayDetail'>): ReactNode {
  const { date } = route.params;
  const { t } = useTranslation();
  const records = useFocusedQuery(observeAnalysisInput, { start: date, end: date });
  const journalEntry = useFocusedQuery(observeJournalEntry, date);
  const isEditable = isInRange(date, getEditableRange(useToday()));
  const openCheckIn = useOpenCheckIn(date);
  useScreenTitle(useFormatter().formatDate(date, 'full'));
  if (!records || journalEntry === undefined) {
    return <LoadingState />;
  }
  const [moodEntry] = records.moodEntries;
  const editLabel = t(moodEntry ? 'insights.day.edit' : 'insights.day.checkIn');
  return (
    <ScrollScreen footer={isEditable && <Button label={editLabel} onPress={openCheckIn} />}>
      <DayMoodCard entry={moodEntry} tags={records.moodTags} />
      <DayHabitsCard date={date} habits={records.habits} logs={records.habitLogs} />
      <DayJournalCard entry={journalEntry} />
    </ScrollScreen>
  );
}

function DayMoodCard({ entry, tags }: { entry?: MoodEntry; tags: MoodTag[] }): ReactNode {
  const { t } = useTranslation();
  const score = entry?.score ?? null;
  const tagLabels = listTagLabels(tags, entry?.tags ?? [], t);
  return (
    <Card>
      <Row gap="lg">
        <MoodFace score={score} size={56} />
        <Column fill>
          <Text role="heading" variant="headline">
            {getMoodLabel(score, t)}
          </Text>
          {tagLabels.length > 0 && (
            <Text variant="callout" color="textSecondary">
              {tagLabels.join(' · ')}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}

function DayJournalCard({ entry }: { entry: JournalEntry | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const caption = entry ? entry.prompt : t('insights.day.noJournalEntry');
  return (
    <Card title={t('insights.day.journal')}>
      {caption !== '' && (
        <Text variant="callout" color="textSecondary">
          {caption}
        </Text>
      )}
      {entry && (
        <>
          <Text selectable>{entry.body}</Text>
          <Button
            variant="secondary"
            label={t('insights.day.editJournalEntry')}
            onPress={() => navigation.navigate('JournalEditor', { date: entry.date })}
          />
        </>
      )}
    </Card>
  );
}
