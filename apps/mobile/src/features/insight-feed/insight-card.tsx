import { canRequestText, type Insight } from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { useIsPaid, useSettings, useToday } from '../../hooks/app-contexts';
import { getInsightText } from '../../i18n/insight-text';
import { useLocale } from '../../i18n/language-provider';
import { Card } from '../../ui/card';
import { Spinner } from '../../ui/spinner';
import { Text } from '../../ui/text';
import { formatInsightPeriod } from './format-insight-period';
import { InsightCardHeader } from './insight-card-header';
import { RetryRow } from './retry-row';

interface InsightCardProps {
  insight: Insight;
  isHighlighted?: boolean;
}

export function InsightCard({ insight, isHighlighted }: InsightCardProps): ReactNode {
  const locale = useLocale();
  const { aiEnabled } = useSettings();
  const isPaid = useIsPaid();
  const today = useToday();
  const status = canRequestText(insight, { aiEnabled, isPaid, today }) ? insight.status : 'ready';
  return (
    <Card background={isHighlighted ? 'accentMuted' : 'surface'}>
      <InsightCardHeader
        kind={insight.kind}
        caption={formatInsightPeriod(insight, today, locale)}
        trailing={status === 'pending' && <Spinner />}
      />
      <Text>{getInsightText(insight, locale)}</Text>
      {status === 'failed' && <RetryRow insight={insight} />}
    </Card>
  );
}
