import type { ChallengeKey } from '@mood-habit-journal/domain';
import { useTranslation } from 'react-i18next';
import { saveChallengeCompletion } from '../../database/challenges';
import { useDatabase, useIsPaid, useServices, useToday } from '../../hooks/app-contexts';
import { useShowToast } from '../../ui/toast';

/**
 * Returns a function that stores and announces the completion of the challenge with `key`, if it
 * has reached its target. It avoids `useAction`, which drops a call while another is pending.
 */
export function useCompletionCheck(
  key: ChallengeKey,
  onCompleted?: () => void,
): () => Promise<void> {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const database = useDatabase();
  const today = useToday();
  const isPaid = useIsPaid();
  const showToast = useShowToast();
  return async () => {
    try {
      if (await saveChallengeCompletion(database, key, today, isPaid)) {
        haptics.playSuccess();
        showToast(t('challenges.celebration', { name: t(`challenges.name.${key}`) }));
        onCompleted?.();
      }
    } catch {
      showToast(t('app.saveFailed'));
    }
  };
}
