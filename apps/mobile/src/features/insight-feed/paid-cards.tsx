import {
  getCoachingPeriod,
  getLastCompleteWeek,
  type InsightKind,
  MIN_PERIOD_DAY_COUNT,
} from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeInsight } from '../../database/insights';
import { observeMoodEntries } from '../../database/mood-entries';
import { useToday } from '../../hooks/app-contexts';
import { useFocusedQuery } from '../../hooks/use-query';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { InsightCard } from './insight-card';
import { InsightCardHeader } from './insight-card-header';
import { useLatestInsight } from './use-latest-insight';

export function CoachingCard(): ReactNode {
  const { t } = useTranslation();
  const insight = useFocusedQuery(observeInsight, 'coaching', getCoachingPeriod(useToday()).end);
  return insight ? (
    <InsightCard insight={insight} />
  ) : (
    <MessageCard kind="coaching" message={t('insightFeed.preparing')} />
  );
}

export function WeeklyCard(): ReactNode {
  const { t } = useTranslation();
  const week = getLastCompleteWeek(useToday());
  const insight = useFocusedQuery(observeInsight, 'weekly', week.end);
  const entries = useFocusedQuery(observeMoodEntries, week);
  const latestInsight = useLatestInsight();

  if (insight) {
    return insight.id === latestInsight?.id ? (
      <MessageCard kind="weekly" message={t('insightFeed.nextWeekly')} />
    ) : (
      <InsightCard insight={insight} />
    );
  }
  const message =
    entries && entries.length < MIN_PERIOD_DAY_COUNT
      ? t('insightFeed.notEnoughData', { dayCount: MIN_PERIOD_DAY_COUNT })
      : t('insightFeed.preparing');
  return <MessageCard kind="weekly" message={message} />;
}

function MessageCard({ kind, message }: { kind: InsightKind; message: string }): ReactNode {
  return (
    <Card>
      <InsightCardHeader kind={kind} />
      <Text variant="callout" color="textSecondary">
        {message}
      </Text>
    </Card>
  );
}
