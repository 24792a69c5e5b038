import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { useTheme } from '../ui/theme';
import { spacing } from '../ui/theme-tokens';

interface RetryScreenProps {
  cause: 'openFailed' | 'error';
  onRetry: () => void;
}

export function RetryScreen({ cause, onRetry }: RetryScreenProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        icon={RotateCcw}
        title={t(`app.${cause}Title`)}
        message={t(`app.${cause}Message`)}
      >
        <Button label={t('app.retry')} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.xxl },
});
