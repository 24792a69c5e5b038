import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFocusedQuery } from '../../hooks/use-query';
import { getFactorLabel } from '../../i18n/factor-label';
import { useFormatter } from '../../i18n/language-provider';
import type { ScreenProps } from '../../navigation/routes';
import { useScreenTitle } from '../../navigation/use-screen-title';
import { ChartCard } from '../../ui/chart-card';
import { EmptyState } from '../../ui/empty-state';
import { FactorBadge } from '../../ui/factor-badge';
import { Row } from '../../ui/layout';
import { LoadingState } from '../../ui/loading-state';
import { ScrollScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { ComparisonCard } from './comparison-card';
import { observeMoodOverview } from './observe-mood-overview';

export function PatternDetailScreen({ route }: ScreenProps<'PatternDetail'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const overview = useFocusedQuery(observeMoodOverview, route.params.range);
  useScreenTitle(t('insights.detail.title'));
  if (!overview) {
    return <LoadingState />;
  }
  const summary = overview.factorSummaries.find(
    ({ factorId }) => factorId === route.params.factorId,
  );
  if (!summary) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('insights.detail.unavailable')}
        message={t('insights.patterns.empty')}
      />
    );
  }
  return (
    <ScrollScreen>
      <Row>
        <FactorBadge factor={summary.factor} />
        <Text role="heading" variant="title">
          {getFactorLabel(summary.factor, t)}
        </Text>
      </Row>
      <ComparisonCard pattern={summary.sameDay} />
      {summary.nextDay ? (
        <ComparisonCard pattern={summary.nextDay} />
      ) : (
        <ChartCard
          title={t('insights.detail.nextDay.title')}
          summary={t('insights.detail.nextDay.none')}
        />
      )}
      <Text variant="caption" color="textSecondary">
        {t('insights.detail.footnote', {
          start: formatter.formatDate(overview.loggedRange.start, 'medium'),
          end: formatter.formatDate(overview.loggedRange.end, 'medium'),
        })}
      </Text>
    </ScrollScreen>
  );
}
