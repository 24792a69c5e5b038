import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../ui/toast';

export interface Action<Args extends unknown[]> {
  /** Never rejects, and does nothing while an earlier call is pending. */
  run: (...args: Args) => Promise<void>;
  isPending: boolean;
}

/** Wraps a user action. A failure shows `errorMessage` (default: "couldn't save") in a toast. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  errorMessage?: string,
): Action<Args> {
  const { t } = useTranslation();
  const showToast = useShowToast();
  // The second tap of a double tap can arrive before `isPending` has rendered.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function run(...args: Args): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await action(...args);
    } catch {
      showToast(errorMessage ?? t('app.saveFailed'));
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending };
}
