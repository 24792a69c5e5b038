import { useTranslation } from 'react-i18next';
import { yieldToEventLoop } from '../../concurrency/yield-to-event-loop';
import { undoRestore } from '../../database/user-data';
import { useDatabase } from '../../hooks/app-contexts';
import { type Action, useAction } from '../../hooks/use-action';
import { useShowToast } from '../../ui/toast';

export function useUndoRestore(onUndone?: () => void): Action<[]> {
  const { t } = useTranslation();
  const database = useDatabase();
  const showToast = useShowToast();
  return useAction(async () => {
    await yieldToEventLoop();
    await undoRestore(database);
    showToast(t('dataTransfer.undo.done'));
    onUndone?.();
  }, t('dataTransfer.restore.writeFailed'));
}
