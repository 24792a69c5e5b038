import type { RecordSummary } from '@mood-habit-journal/domain';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeCanUndoRestore } from '../../database/undo-snapshots';
import { useQuery } from '../../hooks/use-query';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ScrollScreen } from '../../ui/screen';
import { RecordSummaryCard } from '../../ui/record-summary-card';
import { useUndoRestore } from './use-undo-restore';

export function RestoreResult({ summary }: { summary: RecordSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canUndo = useQuery(observeCanUndoRestore);

  function closeScreen(): void {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const undo = useUndoRestore(closeScreen);
  const footer = (
    <>
      {canUndo && (
        <Button
          variant="plain"
          label={t('dataTransfer.undo.action')}
          isPending={undo.isPending}
          onPress={undo.run}
        />
      )}
      <Button label={t('app.done')} disabled={undo.isPending} onPress={closeScreen} />
    </>
  );
  return (
    <ScrollScreen footer={footer}>
      <EmptyState
        icon={Check}
        title={t('dataTransfer.restore.done')}
        message={canUndo ? t('dataTransfer.undo.hint') : undefined}
      />
      <RecordSummaryCard title={t('dataTransfer.summary.onPhone')} summary={summary} />
    </ScrollScreen>
  );
}
