import type { Insight } from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { updateQueuedInsight } from '../../database/insights';
import { useDatabase, useServices } from '../../hooks/app-contexts';
import { useAction } from '../../hooks/use-action';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme-tokens';
import { useShowToast } from '../../ui/toast';
import { isRetryAfterActive } from './process-request-queue';

export function RetryRow({ insight }: { insight: Insight }): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const { clock, networkMonitor } = useServices();
  const showToast = useShowToast();
  const retryRequest = useAction(async () => {
    if (!(await networkMonitor.isOnline())) {
      showToast(t('insightFeed.offline'));
    } else if (await isRetryAfterActive(database, clock.getNow())) {
      showToast(t('insightFeed.failed'));
    } else {
      await updateQueuedInsight(database, insight, { status: 'pending' });
    }
  });
  return (
    <Row gap="xs" style={styles.row}>
      <Text variant="caption" color="textSecondary" style={styles.message}>
        {t('insightFeed.failed')}
      </Text>
      <Button variant="plain" label={t('insightFeed.retry')} onPress={retryRequest.run} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The negative margins cancel the button's padding, so that its label aligns with the card's text.
  row: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginEnd: -spacing.lg,
    marginBottom: -spacing.md,
  },
  message: { flexGrow: 1, flexBasis: 140 },
});
