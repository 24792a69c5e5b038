import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../ui/button';
import { CenteredScreen } from '../../ui/centered-screen';
import { EmptyState } from '../../ui/empty-state';

interface LockScreenProps {
  isAuthenticating: boolean;
  onUnlock: () => void;
}

export function LockScreen({ isAuthenticating, onUnlock }: LockScreenProps): ReactNode {
  const { t } = useTranslation();

  // The keyboard lies above every overlay, and would keep typing into the covered field.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <CenteredScreen>
      <EmptyState icon={Lock} title={t('appLock.lockedTitle')} message={t('appLock.lockedMessage')}>
        <Button label={t('appLock.unlock')} disabled={isAuthenticating} onPress={onUnlock} />
      </EmptyState>
    </CenteredScreen>
  );
}
