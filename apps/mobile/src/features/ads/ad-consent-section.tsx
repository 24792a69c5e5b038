import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsPaid, useServices } from '../../hooks/app-contexts';
import { useAction } from '../../hooks/use-action';
import { useAppNavigation } from '../../navigation/routes';
import { ButtonRow } from '../../ui/list-row';
import { ProBadge } from '../../ui/pro-badge';
import { Section } from '../../ui/section';
import { useAdStatus } from './use-ad-status';

export function AdConsentSection(): ReactNode {
  const { t } = useTranslation();
  const { adService, systemUiTracker } = useServices();
  const navigation = useAppNavigation();
  const isPaid = useIsPaid();
  const { hasPrivacyOptions } = useAdStatus();
  const showPrivacyOptions = useAction(
    () => systemUiTracker.track(() => adService.showPrivacyOptions()),
    t('ads.privacyOptionsFailed'),
  );
  if (isPaid) {
    return null;
  }

  return (
    <Section title={t('ads.sectionTitle')} footnote={t('ads.footnote')}>
      <ButtonRow
        icon={MegaphoneOff}
        title={t('ads.remove')}
        trailing={<ProBadge />}
        onPress={() => navigation.navigate('Paywall', { feature: 'ads' })}
      />
      {hasPrivacyOptions && (
        <ButtonRow
          icon={ShieldCheck}
          title={t('ads.privacyOptions')}
          onPress={showPrivacyOptions.run}
        />
      )}
    </Section>
  );
}
