import {
  type ActivityKind,
  FREE_HABIT_LIMIT,
  type ImportChoices,
  type ImportFormat,
  type ImportPreview,
  type Weekday,
} from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsPaid } from '../../hooks/app-contexts';
import { Card } from '../../ui/card';
import { HeadingBlock } from '../../ui/heading-block';
import { Column } from '../../ui/layout';
import { ButtonRow } from '../../ui/list-row';
import { RecordSummaryCard } from '../../ui/record-summary-card';
import { ListScreen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { ActivityCard } from './activity-card';
import { OmissionsCard } from './omissions-card';
import { APP_NAMES_BY_FORMAT } from './source-apps';
import { WeekdayQuestions } from './weekday-questions';

/** In screen heights. Each choice renders the mounted rows again, so it is below the default of 21. */
const LIST_WINDOW_SIZE = 5;

interface PreviewStepProps {
  format: ImportFormat;
  preview: ImportPreview;
  onChoicesChange: (update: (choices: ImportChoices) => ImportChoices) => void;
  onEditMoods?: () => void;
  footer: ReactNode;
}

export function PreviewStep({
  format,
  preview,
  onChoicesChange,
  onEditMoods,
  footer,
}: PreviewStepProps): ReactNode {
  const { t } = useTranslation();
  const isPaid = useIsPaid();

  function setActivityKind(name: string, kind: ActivityKind): void {
    onChoicesChange((choices) => ({
      ...choices,
      kindsByActivityName: new Map(choices.kindsByActivityName).set(name, kind),
    }));
  }

  function setWeekdays(habitId: string, weekdays: Weekday[]): void {
    onChoicesChange((choices) => ({
      ...choices,
      weekdaysByHabitId: new Map(choices.weekdaysByHabitId).set(habitId, weekdays),
    }));
  }

  const header = (
    <Column gap="lg">
      <HeadingBlock
        title={t('importData.preview.title', { appName: APP_NAMES_BY_FORMAT[format] })}
        description={t('importData.preview.description')}
      />
      <RecordSummaryCard title={t('importData.preview.additions')} summary={preview.additions} />
      <OmissionsCard counts={preview.omissionCounts} />
      {preview.exceedsFreeHabitLimit && !isPaid && (
        <Card background="accentMuted">
          <Text variant="callout">
            {t('importData.preview.habitLimit', { limit: FREE_HABIT_LIMIT })}
          </Text>
        </Card>
      )}
      {onEditMoods && (
        <Section>
          <ButtonRow title={t('importData.moods.edit')} onPress={onEditMoods} />
        </Section>
      )}
      <WeekdayQuestions questions={preview.weekdayQuestions} onChange={setWeekdays} />
      {preview.activities.length > 0 && (
        <HeadingBlock
          variant="headline"
          title={t('importData.activities.title', { count: preview.activities.length })}
          description={t('importData.activities.description')}
        />
      )}
    </Column>
  );
  return (
    <ListScreen
      data={preview.activities}
      keyExtractor={({ name }) => name}
      windowSize={LIST_WINDOW_SIZE}
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        <ActivityCard activity={item} onKindChange={(kind) => setActivityKind(item.name, kind)} />
      )}
      footer={footer}
    />
  );
}
