import { HELPLINE_URL } from '@mood-habit-journal/domain';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { saveDeviceValue } from '../../database/device-values';
import { observeSupportCardVisibility, SUPPORT_CARD_STATE } from '../../database/support-card';
import { useDatabase, useServices, useToday } from '../../hooks/app-contexts';
import { useAction } from '../../hooks/use-action';
import { useFocusedQuery } from '../../hooks/use-query';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

/** Renders nothing except after very low days. */
export function SupportCard(): ReactNode {
  return useFocusedQuery(observeSupportCardVisibility, useToday()) && <SupportCardContent />;
}

/** Renders `children` only while there is no support card. */
export function HiddenBySupportCard({ children }: { children: ReactNode }): ReactNode {
  return useFocusedQuery(observeSupportCardVisibility, useToday()) === false && children;
}

function SupportCardContent(): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const { linkOpener } = useServices();
  const today = useToday();
  const saveState = useAction((isDismissed: boolean) =>
    saveDeviceValue(database, SUPPORT_CARD_STATE, { shownOn: today, isDismissed }),
  );
  const openHelpline = useAction(
    () => linkOpener.openUrl(HELPLINE_URL),
    t('insightFeed.support.openFailed'),
  );

  const recordDisplay = useEffectEvent(() => saveState.run(false));
  useEffect(() => void recordDisplay(), [today]);

  return (
    <Card background="accentMuted">
      <Row>
        <Icon icon={HeartHandshake} color="accent" />
        <Text role="heading" variant="headline">
          {t('insightFeed.support.title')}
        </Text>
      </Row>
      <Text variant="callout">{t('insightFeed.support.message')}</Text>
      <Column>
        <Button label={t('insightFeed.support.open')} onPress={openHelpline.run} />
        <Button
          variant="plain"
          label={t('insightFeed.support.dismiss')}
          onPress={() => saveState.run(true)}
        />
      </Column>
    </Card>
  );
}
