import { isConfirmedFreeTier } from '@mood-habit-journal/domain';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { observeEntitlement } from '../../database/entitlement';
import { useServices } from '../../hooks/app-contexts';
import { useForegroundListener } from '../../hooks/use-foreground-listener';
import { useQuery } from '../../hooks/use-query';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme-tokens';
import { useAdStatus } from './use-ad-status';

/** Waits for the store's response, so the ad SDK is never started for a subscriber. */
export function AdSlot(): ReactNode {
  const entitlement = useQuery(observeEntitlement);
  return entitlement && isConfirmedFreeTier(entitlement) && <FreeTierAd />;
}

function FreeTierAd(): ReactNode {
  const { adService } = useServices();
  const { canShowAds } = useAdStatus();

  const startAds = useCallback(() => {
    // After a failure, the slot stays empty until the next return to the foreground.
    adService.startAds().catch(() => undefined);
  }, [adService]);

  useEffect(() => startAds(), [startAds]);
  useForegroundListener(startAds);

  return canShowAds && <LabeledBanner />;
}

/** Has no height until an ad has loaded. */
function LabeledBanner(): ReactNode {
  const { t } = useTranslation();
  const { AdBanner } = useServices();
  const contentWidth = Math.floor(useWindowDimensions().width) - 2 * spacing.lg;
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <View style={isLoaded && styles.loadedSlot}>
      {isLoaded && (
        <Text variant="caption" color="textSecondary">
          {t('ads.label')}
        </Text>
      )}
      <AdBanner width={contentWidth} onLoad={() => setIsLoaded(true)} />
    </View>
  );
}

const styles = StyleSheet.create({
  loadedSlot: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.lg },
});
