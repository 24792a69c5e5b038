import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Spinner } from './spinner';
import { spacing } from './theme-tokens';

export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('app.loading')}
      style={{ padding: spacing.xxl }}
    >
      <Spinner />
    </View>
  );
}
