import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from './theme';
import { spacing } from './theme-tokens';

export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('app.loading')}
      color={colors.accent}
      style={{ padding: spacing.xxl }}
    />
  );
}
