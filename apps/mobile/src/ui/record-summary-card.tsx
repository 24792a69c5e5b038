import type { RecordSummary } from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../i18n/language-provider';
import { Card } from './card';
import { CountRow } from './count-row';
import { Column } from './layout';
import { Text } from './text';

const COUNT_KEYS = ['moodEntryCount', 'journalEntryCount', 'habitCount', 'doneLogCount'] as const;

interface RecordSummaryCardProps {
  title: string;
  fileName?: string;
  summary: RecordSummary;
}

export function RecordSummaryCard({ title, fileName, summary }: RecordSummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { dateRange } = summary;
  return (
    <Card>
      <Column gap="xs">
        <Text role="heading" variant="headline">
          {title}
        </Text>
        {dateRange && (
          <Text variant="callout" color="textSecondary">
            {t('dataTransfer.summary.dateRange', {
              start: formatter.formatDate(dateRange.start, 'medium'),
              end: formatter.formatDate(dateRange.end, 'medium'),
            })}
          </Text>
        )}
      </Column>
      <Column gap="sm">
        {COUNT_KEYS.map((key) => (
          <CountRow key={key} label={t(`dataTransfer.summary.${key}`)} count={summary[key]} />
        ))}
      </Column>
      {fileName !== undefined && (
        <Text variant="caption" color="textSecondary">
          {fileName}
        </Text>
      )}
    </Card>
  );
}
