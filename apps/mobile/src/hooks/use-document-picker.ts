import { useTranslation } from 'react-i18next';
import { useServices } from './app-contexts';
import { type Action, useAction } from './use-action';
import type { PickedDocument } from '../services/document-service';

/** Returns the action that opens the file picker, and calls `onPick` unless the user cancels. */
export function useDocumentPicker(onPick: (document: PickedDocument) => void): Action<[]> {
  const { t } = useTranslation();
  const { documentService, systemUiTracker } = useServices();
  return useAction(async () => {
    const document = await systemUiTracker.track(() => documentService.pickDocument());
    if (document) {
      onPick(document);
    }
  }, t('dataTransfer.failure.unreadable'));
}
