import type { ComponentType, ReactElement } from 'react';
import { Platform } from 'react-native';
import { BannerAd, BannerAdSize } from 'react-native-google-mobile-ads';
import type { AdBannerProps } from '../services/ad-service';

const MAX_BANNER_HEIGHT = 100;
const REQUEST_OPTIONS = { requestNonPersonalizedAdsOnly: true };

export function createGoogleAdBanner(unitIds: {
  ios: string;
  android: string;
}): ComponentType<AdBannerProps> {
  const unitId = Platform.OS === 'ios' ? unitIds.ios : unitIds.android;

  return function AdBanner({ width, onLoad }: AdBannerProps): ReactElement {
    return (
      <BannerAd
        unitId={unitId}
        size={BannerAdSize.INLINE_ADAPTIVE_BANNER}
        width={width}
        maxHeight={MAX_BANNER_HEIGHT}
        requestOptions={REQUEST_OPTIONS}
        onAdLoaded={onLoad}
      />
    );
  };
}
