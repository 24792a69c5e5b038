import { type SubscriptionPlan, TRIAL_DAY_COUNT } from '@mood-habit-journal/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { usePurchasePlan } from './use-purchase-plan';

/** The button that buys `plan`, with the price that the user agrees to. */
export function PurchaseButton({ plan }: { plan: SubscriptionPlan }): ReactNode {
  const { t } = useTranslation();
  const purchase = usePurchasePlan();
  const price = t(`paywall.plans.${plan.period}.price`, { price: plan.displayPrice });
  return (
    <>
      <Text variant="callout" align="center">
        {plan.hasTrial
          ? t('paywall.priceAfterTrial', { dayCount: TRIAL_DAY_COUNT, price })
          : t('paywall.priceWithoutTrial', { price })}
      </Text>
      <Button
        label={t(plan.hasTrial ? 'paywall.startTrial' : 'paywall.subscribe')}
        isPending={purchase.isPending}
        onPress={() => purchase.run(plan)}
      />
    </>
  );
}
