import type { SubscriptionPlan } from '@mood-habit-journal/domain';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsPaid, useServices } from '../../hooks/app-contexts';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Column } from '../../ui/layout';
import { LoadingState } from '../../ui/loading-state';
import { ScrollScreen } from '../../ui/screen';
import { SunriseIllustration } from '../../ui/sunrise-illustration';
import { Text } from '../../ui/text';
import { useShowToast } from '../../ui/toast';
import { BenefitList } from './benefit-list';
import { LegalLinks } from './legal-links';
import { PlanPicker } from './plan-picker';
import { PurchaseButton } from './purchase-button';
import { StoreUnreachableCard } from './store-unreachable-card';
import { usePlans } from './use-plans';
import { useRestorePurchases } from './use-restore-purchases';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const isPaid = useIsPaid();
  const showToast = useShowToast();
  const restore = useRestorePurchases();
  const { plans, reloadPlans } = usePlans();
  const [selectedPlan = plans?.[0], setSelectedPlan] = useState<SubscriptionPlan>();

  const handleUnlock = useEffectEvent(() => {
    haptics.playSuccess();
    showToast(t('paywall.purchase.unlocked'));
    navigation.goBack();
  });
  // Covers a purchase, a restore, and a pending purchase that completes while the screen is open.
  useEffect(() => {
    if (isPaid) {
      handleUnlock();
    }
  }, [isPaid]);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: t('app.pro'),
      headerTitleAlign: 'center',
      headerLeft: () => <IconButton icon={X} label={t('app.close')} onPress={navigation.goBack} />,
    });
  }, [navigation, t]);

  const purchaseButton = selectedPlan && <PurchaseButton plan={selectedPlan} />;
  return (
    <ScrollScreen footer={plans ? purchaseButton : <LoadingState />}>
      <SunriseIllustration />
      <Text role="heading" variant="title">
        {t('paywall.title')}
      </Text>
      {plans?.length === 0 && <StoreUnreachableCard onRetry={reloadPlans} />}
      <BenefitList requestedFeature={route.params?.feature} />
      {plans && selectedPlan && (
        <PlanPicker plans={plans} selectedPlan={selectedPlan} onSelect={setSelectedPlan} />
      )}
      <Button
        variant="plain"
        label={t('paywall.restore.label')}
        isPending={restore.isPending}
        onPress={restore.run}
      />
      <Column>
        <Text variant="caption" color="textSecondary" align="center">
          {t('paywall.renewalTerms')}
        </Text>
        <LegalLinks />
      </Column>
    </ScrollScreen>
  );
}
