import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { JournalListItem } from '../../database/journal-entries';
import { useFormatter } from '../../i18n/language-provider';
import { getMoodLabel } from '../../i18n/mood-label';
import { useAppNavigation } from '../../navigation/routes';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { MoodFace } from '../../ui/mood-face';
import { Text } from '../../ui/text';

export const JournalListRow = memo(function JournalListRow({
  date,
  preview,
  score,
}: JournalListItem): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dateLabel = useFormatter().formatDate(date, 'full');
  const moodLabel = getMoodLabel(score, t);
  return (
    <Card
      aria-label={`${dateLabel}, ${moodLabel}, ${preview}`}
      onPress={() => navigation.navigate('JournalEditor', { date })}
    >
      <Row>
        <MoodFace score={score} size={40} />
        <Column fill>
          <Text variant="caption" color="textSecondary">
            {dateLabel}
          </Text>
          <Text numberOfLines={2}>{preview}</Text>
        </Column>
      </Row>
    </Card>
  );
});
