import { INSIGHT_KINDS, isRecentInsight } from '@mood-habit-journal/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { observeLatestInsights } from '../../database/insights';
import { useToday } from '../../hooks/app-contexts';
import { useFocusedQuery } from '../../hooks/use-query';
import { getInsightText } from '../../i18n/insight-text';
import { useLocale } from '../../i18n/language-provider';
import { useAppNavigation } from '../../navigation/routes';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { formatInsightPeriod } from './format-insight-period';
import { InsightCardHeader } from './insight-card-header';

/** Covers two days: a first insight, a weekly one and two of coaching. */
const MAX_INSIGHT_COUNT = 4;

/** Shows new insights on Today. Each card opens the Insights tab. */
export function RecentInsights(): ReactNode {
  const locale = useLocale();
  const navigation = useAppNavigation();
  const today = useToday();
  const insights = useFocusedQuery(observeLatestInsights, INSIGHT_KINDS, MAX_INSIGHT_COUNT);

  return insights
    ?.filter((insight) => isRecentInsight(insight, today))
    .map((insight) => (
      <Card key={insight.id} onPress={() => navigation.navigate('Tabs', { screen: 'Insights' })}>
        <InsightCardHeader
          kind={insight.kind}
          caption={formatInsightPeriod(insight, today, locale)}
          trailing={<Icon icon={ChevronRight} size={20} />}
        />
        <Text variant="callout">{getInsightText(insight, locale)}</Text>
      </Card>
    ));
}
