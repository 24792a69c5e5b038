import {
  AdsConsent,
  type AdsConsentInfo,
  AdsConsentPrivacyOptionsRequirementStatus,
  MaxAdContentRating,
  MobileAds,
} from 'react-native-google-mobile-ads';
import { type AdService, INITIAL_AD_STATUS } from '../services/ad-service';

export function createGoogleAdService(): AdService {
  const listeners = new Set<() => void>();
  let status = INITIAL_AD_STATUS;
  let isStarting = false;

  async function applyConsent(consent: AdsConsentInfo): Promise<void> {
    if (consent.canRequestAds && !status.canShowAds) {
      // The PG rating excludes ads for alcohol, gambling and weapons.
      await MobileAds().setRequestConfiguration({ maxAdContentRating: MaxAdContentRating.PG });
      await MobileAds().initialize();
    }
    status = {
      canShowAds: consent.canRequestAds,
      hasPrivacyOptions:
        consent.privacyOptionsRequirementStatus ===
        AdsConsentPrivacyOptionsRequirementStatus.REQUIRED,
    };
    listeners.forEach((listener) => listener());
  }

  return {
    async startAds() {
      if (isStarting || status.canShowAds) {
        return;
      }
      isStarting = true;
      try {
        // If the consent request fails, the consent of the previous launch applies.
        await applyConsent(
          await AdsConsent.gatherConsent().catch(() => AdsConsent.getConsentInfo()),
        );
      } finally {
        isStarting = false;
      }
    },

    async showPrivacyOptions() {
      await applyConsent(await AdsConsent.showPrivacyOptionsForm());
    },

    getStatus: () => status,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
