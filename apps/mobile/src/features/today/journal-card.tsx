import { getJournalPreview, type LocalDate } from '@mood-habit-journal/domain';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeJournalEntry } from '../../database/journal-entries';
import { useJournalPrompt } from '../../hooks/use-journal-prompt';
import { useFocusedQuery } from '../../hooks/use-query';
import { useAppNavigation } from '../../navigation/routes';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

export function JournalCard({ date }: { date: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const entry = useFocusedQuery(observeJournalEntry, date);
  const dayPrompt = useJournalPrompt(date);
  if (entry === undefined || dayPrompt === undefined) {
    return null;
  }

  const prompt = entry?.prompt ?? dayPrompt;
  return (
    <Card background="accentMuted" onPress={() => navigation.navigate('JournalEditor', { date })}>
      <Row>
        <Column fill gap="xs">
          <Text variant="caption" color="accent">
            {t('journal.title')}
          </Text>
          {prompt !== '' && <Text variant="headline">{prompt}</Text>}
          {entry && (
            <Text variant="callout" color="textSecondary" numberOfLines={2}>
              {getJournalPreview(entry.body)}
            </Text>
          )}
        </Column>
        <Icon icon={PenLine} color="accent" />
      </Row>
    </Card>
  );
}
