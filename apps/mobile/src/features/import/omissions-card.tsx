import { type ImportPreview, OMISSION_KINDS } from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/language-provider';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

export function OmissionsCard({ counts }: { counts: ImportPreview['omissionCounts'] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const omissions = OMISSION_KINDS.map((kind) => ({ kind, count: counts[kind] ?? 0 })).filter(
    ({ count }) => count > 0,
  );
  if (omissions.length === 0) {
    return null;
  }
  return (
    <Card title={t('importData.omissions.title')}>
      {omissions.map(({ kind, count }) => (
        <Row key={kind} accessible>
          <Column fill>
            <Text variant="callout" color="textSecondary">
              {t(`importData.omissions.${kind}`)}
            </Text>
          </Column>
          <Text variant="headline">{formatter.formatNumber(count)}</Text>
        </Row>
      ))}
    </Card>
  );
}
