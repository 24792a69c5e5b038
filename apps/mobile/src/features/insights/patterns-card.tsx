import type { MoodOverview } from '@mood-habit-journal/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { ChartCard } from '../../ui/chart-card';
import { FactorBars } from '../../ui/factor-bars';
import { UnqualifiedHabits } from './unqualified-habits';

const COLLAPSED_ROW_COUNT = 5;

export function PatternsCard({ overview }: { overview: MoodOverview }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { range, factorSummaries, unqualifiedHabits } = overview;
  const rowLimit = isExpanded ? Infinity : COLLAPSED_ROW_COUNT;
  const hasBars = factorSummaries.length > 0;
  return (
    <ChartCard
      title={t('insights.patterns.title')}
      summary={hasBars ? t('insights.patterns.summary') : t('insights.patterns.empty')}
    >
      {hasBars && (
        <FactorBars
          summaries={factorSummaries.slice(0, rowLimit)}
          onSelect={(factorId) => navigation.navigate('PatternDetail', { factorId, range })}
        />
      )}
      {unqualifiedHabits.length > 0 && (
        <UnqualifiedHabits habits={unqualifiedHabits.slice(0, rowLimit)} />
      )}
      {Math.max(factorSummaries.length, unqualifiedHabits.length) > COLLAPSED_ROW_COUNT && (
        <Button
          variant="plain"
          label={isExpanded ? t('insights.patterns.showFewer') : t('insights.patterns.showAll')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </ChartCard>
  );
}
