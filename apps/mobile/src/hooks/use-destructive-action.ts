import { useTranslation } from 'react-i18next';
import { useServices } from './app-contexts';
import { type Action, useAction } from './use-action';

interface ConfirmationText {
  title: string;
  message: string;
  /** Defaults to "Delete". */
  confirmLabel?: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
}

/** Like `useAction`, but runs `action` only after the user confirms a dialog. */
export function useDestructiveAction(
  text: ConfirmationText,
  action: () => Promise<void>,
): Action<[]> {
  const { t } = useTranslation();
  const { dialogs } = useServices();

  return useAction(async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      confirmLabel: t('app.delete'),
      cancelLabel: t('app.cancel'),
      ...text,
      isDestructive: true,
    });
    if (isConfirmed) {
      await action();
    }
  });
}
