import { FIRST_INSIGHT_DAY_COUNT } from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeLatestInsights } from '../../database/insights';
import { observeLatestLoggedDates } from '../../database/mood-entries';
import { useToday } from '../../hooks/app-contexts';
import { useFocusedQuery } from '../../hooks/use-query';
import { useOpenCheckIn } from '../../navigation/use-open-check-in';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';

export function FirstWeekProgress({ hasCheckInButton }: { hasCheckInButton?: boolean }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const openCheckIn = useOpenCheckIn(today);
  const firstInsights = useFocusedQuery(observeLatestInsights, ['first'], 1);
  const loggedDates = useFocusedQuery(observeLatestLoggedDates, today, FIRST_INSIGHT_DAY_COUNT);
  if (
    !loggedDates ||
    loggedDates.length === FIRST_INSIGHT_DAY_COUNT ||
    firstInsights?.length !== 0
  ) {
    return null;
  }
  const title = t('insights.progress.title', {
    logged: loggedDates.length,
    total: FIRST_INSIGHT_DAY_COUNT,
  });
  return (
    <Card title={title}>
      <ProgressBar label={title} progress={loggedDates.length / FIRST_INSIGHT_DAY_COUNT} />
      <Text variant="callout" color="textSecondary">
        {t('insights.progress.remaining', { count: FIRST_INSIGHT_DAY_COUNT - loggedDates.length })}
      </Text>
      {hasCheckInButton && !loggedDates.includes(today) && (
        <Button label={t('insights.checkIn')} onPress={openCheckIn} />
      )}
    </Card>
  );
}
