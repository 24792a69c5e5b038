import { INSIGHT_KINDS } from '@mood-habit-journal/domain';
import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeLatestInsights } from '../../database/insights';
import { useIsPaid } from '../../hooks/app-contexts';
import { useFocusedQuery } from '../../hooks/use-query';
import { useAppNavigation } from '../../navigation/routes';
import { Card } from '../../ui/card';
import { ButtonRow } from '../../ui/list-row';
import { ProBadge } from '../../ui/pro-badge';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { InsightCardHeader } from './insight-card-header';
import { CoachingCard, WeeklyCard } from './paid-cards';

export function InsightCards(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isPaid = useIsPaid();
  const hasInsights = useFocusedQuery(observeLatestInsights, INSIGHT_KINDS, 1)?.length === 1;
  return (
    <>
      {isPaid ? <CoachingCard /> : <LockedCard kind="coaching" />}
      {isPaid ? <WeeklyCard /> : <LockedCard kind="weekly" />}
      {hasInsights && (
        <Section>
          <ButtonRow
            icon={List}
            title={t('insightFeed.history.title')}
            onPress={() => navigation.navigate('InsightHistory')}
          />
        </Section>
      )}
    </>
  );
}

function LockedCard({ kind }: { kind: 'weekly' | 'coaching' }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card onPress={() => navigation.navigate('Paywall', { feature: kind })}>
      <InsightCardHeader kind={kind} trailing={<ProBadge />} />
      <Text variant="callout" color="textSecondary">
        {t(`insightFeed.locked.${kind}`)}
      </Text>
    </Card>
  );
}
