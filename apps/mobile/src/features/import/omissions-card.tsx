import { type ImportPreview, OMISSION_KINDS } from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/card';
import { CountRow } from '../../ui/count-row';

export function OmissionsCard({ counts }: { counts: ImportPreview['omissionCounts'] }): ReactNode {
  const { t } = useTranslation();
  const omissions = OMISSION_KINDS.map((kind) => ({ kind, count: counts[kind] ?? 0 })).filter(
    ({ count }) => count > 0,
  );
  if (omissions.length === 0) {
    return null;
  }
  return (
    <Card title={t('importData.omissions.title')}>
      {omissions.map(({ kind, count }) => (
        <CountRow key={kind} label={t(`importData.omissions.${kind}`)} count={count} />
      ))}
    </Card>
  );
}
