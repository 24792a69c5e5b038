import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { spacing } from '../../ui/theme-tokens';

interface LockScreenProps {
  isAuthenticating: boolean;
  onUnlock: () => void;
}

export function LockScreen({ isAuthenticating, onUnlock }: LockScreenProps): ReactNode {
  const { t } = useTranslation();

  // The keyboard lies above every overlay, and would keep typing into the covered field.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <EmptyState icon={Lock} title={t('appLock.lockedTitle')} message={t('appLock.lockedMessage')}>
        <Button label={t('appLock.unlock')} disabled={isAuthenticating} onPress={onUnlock} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.xxl },
});
