import type { MoodScore } from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../hooks/use-action';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { HeadingBlock } from '../../ui/heading-block';
import { MoodPicker } from '../../ui/mood-picker';
import { ListScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme-tokens';

interface MoodMappingStepProps {
  moodNames: string[];
  scoresByMoodName: Map<string, MoodScore>;
  onChange: (scoresByMoodName: Map<string, MoodScore>) => void;
  continueAction: Action<[]>;
}

export function MoodMappingStep({
  moodNames,
  scoresByMoodName,
  onChange,
  continueAction,
}: MoodMappingStepProps): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <>
      <Text variant="callout" color="textSecondary" align="center">
        {t('importData.moods.progress', {
          scoredCount: scoresByMoodName.size,
          totalCount: moodNames.length,
        })}
      </Text>
      <Button
        label={t('importData.continue')}
        disabled={scoresByMoodName.size < moodNames.length}
        isPending={continueAction.isPending}
        onPress={continueAction.run}
      />
    </>
  );
  return (
    <ListScreen
      data={moodNames}
      keyExtractor={(name) => name}
      ListHeaderComponent={
        <HeadingBlock
          title={t('importData.moods.title')}
          description={t('importData.moods.description')}
        />
      }
      ListHeaderComponentStyle={{ marginBottom: spacing.sm }}
      renderItem={({ item: name }) => (
        <Card title={name}>
          <MoodPicker
            label={name}
            selectedScore={scoresByMoodName.get(name) ?? null}
            onSelect={(score) => onChange(new Map(scoresByMoodName).set(name, score))}
          />
        </Card>
      )}
      footer={footer}
    />
  );
}
