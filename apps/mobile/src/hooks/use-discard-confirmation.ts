import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from './app-contexts';

/**
 * Asks before the screen closes while `hasUnsavedInput`, unless `trySave` resolves to true.
 * Returns a function that closes the screen without asking, for use after a save.
 */
export function useDiscardConfirmation(
  hasUnsavedInput: boolean,
  trySave?: () => Promise<boolean>,
): () => void {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const navigation = useNavigation();
  const isClosingRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const canClose =
      isClosingRef.current ||
      (await trySave?.()) ||
      (await dialogs.requestConfirmation({
        title: t('app.discardTitle'),
        message: t('app.discardMessage'),
        confirmLabel: t('app.discard'),
        cancelLabel: t('app.keepEditing'),
        isDestructive: true,
      }));
    if (canClose) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    if (!isClosingRef.current) {
      isClosingRef.current = true;
      navigation.goBack();
    }
  };
}
