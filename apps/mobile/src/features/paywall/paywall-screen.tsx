import type { SubscriptionPlan } from '@mood-habit-journal/domain';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsPaid, useServices } from '../../hooks/app-contexts';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Column } from '../../ui/layout';
import { LoadingState } from '../../ui/loading-state';
import { ScrollScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { radius, spacing } from '../../ui/theme-tokens';
import { useShowToast } from '../../ui/toast';
import { BenefitList } from './benefit-list';
import { PaywallIllustration } from './paywall-illustration';
import { PlanPicker } from './plan-picker';
import { PurchaseButton } from './purchase-button';
import { StoreUnreachableCard } from './store-unreachable-card';
import { SubscriptionTerms } from './subscription-terms';
import { usePlans } from './use-plans';
import { useRestorePurchases } from './use-restore-purchases';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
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

  const action = selectedPlan ? (
    <PurchaseButton plan={selectedPlan} />
  ) : (
    <StoreUnreachableCard onRetry={reloadPlans} />
  );
  return (
    <Column fill>
      <ScrollScreen footer={plans ? action : <LoadingState />}>
        <PaywallIllustration />
        <Text role="heading" variant="title">
          {t('paywall.title')}
        </Text>
        <BenefitList requestedFeature={route.params?.feature} />
        {plans && selectedPlan && (
          <PlanPicker plans={plans} selectedPlan={selectedPlan} onSelect={setSelectedPlan} />
        )}
        <Column gap="sm">
          <Button
            variant="plain"
            label={t('paywall.restore.label')}
            isPending={restore.isPending}
            onPress={restore.run}
          />
          <SubscriptionTerms />
        </Column>
      </ScrollScreen>
      <View
        style={[
          styles.closeButton,
          { backgroundColor: colors.surface, borderColor: colors.divider },
        ]}
      >
        <IconButton icon={X} color="text" label={t('app.close')} onPress={navigation.goBack} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  closeButton: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.full,
  },
});
