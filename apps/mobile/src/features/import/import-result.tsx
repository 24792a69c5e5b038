import type { RecordSummary } from '@mood-habit-journal/domain';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../hooks/app-contexts';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { RecordSummaryCard } from '../../ui/record-summary-card';
import { ScrollScreen } from '../../ui/screen';

export function ImportResult({ additions }: { additions: RecordSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { onboardingDone } = useSettings();
  const tab = additions.moodEntryCount > 0 ? 'Insights' : 'Habits';
  // Only the user ends onboarding, since it has the switch for what the app sends.
  const footer = onboardingDone ? (
    <Button
      label={t(`importData.result.open${tab}`)}
      onPress={() => navigation.popTo('Tabs', { screen: tab })}
    />
  ) : (
    <Button label={t('importData.continue')} onPress={() => navigation.popTo('Onboarding')} />
  );
  return (
    <ScrollScreen footer={footer}>
      <EmptyState icon={Check} title={t('importData.result.title')} />
      <RecordSummaryCard title={t('importData.result.additions')} summary={additions} />
    </ScrollScreen>
  );
}
