import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';

export function StoreUnreachableCard({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('paywall.unreachableTitle')}>
      <Text variant="callout" color="textSecondary">
        {t('paywall.unreachableMessage')}
      </Text>
      <Button variant="secondary" label={t('app.retry')} onPress={onRetry} />
    </Card>
  );
}
