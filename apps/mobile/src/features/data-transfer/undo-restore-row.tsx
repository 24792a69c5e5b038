import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/app-contexts';
import { ButtonRow } from '../../ui/list-row';
import { useUndoRestore } from './use-undo-restore';

export function UndoRestoreRow(): ReactNode {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const undo = useUndoRestore();

  async function confirmUndo(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('dataTransfer.undo.question'),
      message: t('dataTransfer.undo.consequence'),
      confirmLabel: t('dataTransfer.undo.action'),
      cancelLabel: t('app.cancel'),
    });
    if (isConfirmed) {
      await undo.run();
    }
  }

  return (
    <ButtonRow
      icon={Undo2}
      title={t('dataTransfer.undo.action')}
      description={t('dataTransfer.undo.availability')}
      isPending={undo.isPending}
      onPress={confirmUndo}
    />
  );
}
