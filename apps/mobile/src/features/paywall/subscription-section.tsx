import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchEntitlement } from '../../database/entitlement';
import { useDatabase, useIsPaid, useServices } from '../../hooks/app-contexts';
import { useAction } from '../../hooks/use-action';
import { useAppNavigation } from '../../navigation/routes';
import { Icon } from '../../ui/icon';
import { ButtonRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { SubscriptionStatusRow } from './subscription-status-row';
import { useRestorePurchases } from './use-restore-purchases';

export function SubscriptionSection(): ReactNode {
  const { t } = useTranslation();
  const { entitlementStore } = useServices();
  const database = useDatabase();
  const navigation = useAppNavigation();
  const isPaid = useIsPaid();
  const restore = useRestorePurchases();
  const openSubscriptionPage = useAction(async () => {
    const { productId } = await fetchEntitlement(database);
    await entitlementStore.openSubscriptionPage(productId);
  }, t('paywall.linkFailed'));

  return (
    <Section title={t('paywall.sectionTitle')}>
      <SubscriptionStatusRow />
      {!isPaid && (
        <ButtonRow
          icon={Sparkles}
          title={t('paywall.upgrade')}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      <ButtonRow
        icon={RefreshCw}
        title={t('paywall.restore.label')}
        trailing={null}
        isPending={restore.isPending}
        onPress={restore.run}
      />
      {/* Also shown on the free tier: a suspended subscription is resumed on the store's page. */}
      <ButtonRow
        icon={CreditCard}
        title={t('paywall.manage')}
        trailing={<Icon icon={ExternalLink} size={20} />}
        onPress={openSubscriptionPage.run}
      />
    </Section>
  );
}
