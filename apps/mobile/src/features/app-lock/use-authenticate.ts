import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/app-contexts';
import type { AuthenticationResult } from '../../services/device-authenticator';
import { useShowToast } from '../../ui/toast';

/** Returns a function that shows the system prompt. It never rejects: an error is a failure. */
export function useAuthenticate(): () => Promise<AuthenticationResult> {
  const { t } = useTranslation();
  const { deviceAuthenticator, systemUiTracker } = useServices();
  const showToast = useShowToast();

  return async () => {
    const prompt = { message: t('appLock.prompt'), cancelLabel: t('app.cancel') };
    const result = await systemUiTracker
      .track(() => deviceAuthenticator.authenticate(prompt))
      .catch(() => 'failure' as const);
    if (result === 'notEnrolled') {
      showToast(t('appLock.passcodeMissing'));
    }
    return result;
  };
}
