export interface AdStatus {
  /** Whether consent allows ad requests and the SDK is initialized. */
  canShowAds: boolean;
  /** Whether the user's jurisdiction requires a way to reopen the consent form. */
  hasPrivacyOptions: boolean;
}

export const INITIAL_AD_STATUS: AdStatus = { canShowAds: false, hasPrivacyOptions: false };

/** Consent and initialization of the ad SDK. It makes no request before `startAds`. */
export interface AdService {
  /** Shows the consent form where required, then initializes the SDK. Safe to call repeatedly. */
  startAds(): Promise<void>;
  /** Reopens the consent form. */
  showPrivacyOptions(): Promise<void>;
  /** Returns the same object until the status changes. */
  getStatus(): AdStatus;
  subscribe(listener: () => void): () => void;
}

/** A banner has no height until it calls `onLoad`. Mount it only while `canShowAds` is true. */
export interface AdBannerProps {
  width: number;
  onLoad(): void;
}
