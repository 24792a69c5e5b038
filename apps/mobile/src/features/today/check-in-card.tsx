import type { LocalDate } from '@mood-habit-journal/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteMoodEntry, observeMoodEntry } from '../../database/mood-entries';
import { observeMoodTagsByUsage } from '../../database/mood-tags';
import { useDatabase, useToday } from '../../hooks/app-contexts';
import { useDestructiveAction } from '../../hooks/use-destructive-action';
import { useQuery } from '../../hooks/use-query';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { LoadingState } from '../../ui/loading-state';
import { MoodPicker } from '../../ui/mood-picker';
import { CheckInSummary } from './check-in-summary';
import { TagPicker } from './tag-picker';
import type { CheckInDraftState } from './use-check-in-draft';

export function CheckInCard({
  date,
  draft,
  setDraft,
  saveDraft,
}: CheckInDraftState & { date: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const today = useToday();
  const entry = useQuery(observeMoodEntry, date);
  const allTags = useQuery(observeMoodTagsByUsage);
  const [isEditing, setIsEditing] = useState(false);

  async function saveCheckIn(): Promise<void> {
    if (await saveDraft()) {
      setIsEditing(false);
    }
  }

  const removeCheckIn = useDestructiveAction(
    { title: t('today.removeTitle'), message: t('today.removeMessage') },
    async () => {
      await deleteMoodEntry(database, date);
      setDraft(null);
    },
  );

  if (entry === undefined || allTags === undefined) {
    return <LoadingState />;
  }
  // A draft without a score outlives a restore or an import, which can add an entry or remove a tag.
  const dayDraft = draft?.date === date && (draft.score !== null || !entry) ? draft : null;
  if (entry && !dayDraft && !isEditing) {
    return <CheckInSummary entry={entry} allTags={allTags} onEdit={() => setIsEditing(true)} />;
  }

  const { score, tags: tagKeys } = dayDraft ?? entry ?? { score: null, tags: [] };
  const tags = tagKeys.filter((key) => allTags.some((tag) => tag.key === key));
  const question = t(date === today ? 'today.questionToday' : 'today.questionPast');
  return (
    <Card title={question}>
      <MoodPicker
        label={question}
        selectedScore={score}
        onSelect={(nextScore) => setDraft({ date, score: nextScore, tags })}
      />
      <TagPicker
        allTags={allTags}
        selectedKeys={tags}
        onChange={(nextTags) => setDraft({ date, score, tags: nextTags })}
        onLeaveForTagScreen={() => setIsEditing(true)}
      />
      {score !== null && <Button label={t('app.save')} onPress={saveCheckIn} />}
      {entry && (
        <Button
          variant="destructive"
          label={t('today.removeCheckIn')}
          onPress={removeCheckIn.run}
        />
      )}
    </Card>
  );
}
