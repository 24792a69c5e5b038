import { INSIGHT_KINDS } from '@mood-habit-journal/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { observeLatestInsights } from '../../database/insights';
import { useLastDefined } from '../../hooks/use-last-defined';
import { useFocusedQuery } from '../../hooks/use-query';
import { useScreenTitle } from '../../navigation/use-screen-title';
import { LoadingState } from '../../ui/loading-state';
import { ListScreen } from '../../ui/screen';
import { InsightCard } from './insight-card';

const PAGE_SIZE = 30;

export function InsightHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  useScreenTitle(t('insightFeed.history.title'));
  const [limit, setLimit] = useState(PAGE_SIZE);
  const insights = useLastDefined(useFocusedQuery(observeLatestInsights, INSIGHT_KINDS, limit));
  if (!insights) {
    return <LoadingState />;
  }
  return (
    <ListScreen
      data={insights}
      keyExtractor={(insight) => insight.id}
      renderItem={({ item }) => (
        <InsightCard insight={item} isHighlighted={item.kind !== 'coaching'} />
      )}
      onEndReached={() => setLimit(insights.length + PAGE_SIZE)}
    />
  );
}
