import { type AdService, type AdStatus, INITIAL_AD_STATUS } from '../../src/services/ad-service';

export class FakeAdService implements AdService {
  /** The status that results from the next consent form. */
  consentResult: AdStatus = { canShowAds: true, hasPrivacyOptions: false };
  isStarted = false;
  privacyOptionsShowCount = 0;
  private status = INITIAL_AD_STATUS;
  private readonly listeners = new Set<() => void>();

  async startAds(): Promise<void> {
    this.isStarted = true;
    this.applyConsentResult();
  }

  async showPrivacyOptions(): Promise<void> {
    this.privacyOptionsShowCount += 1;
    this.applyConsentResult();
  }

  getStatus(): AdStatus {
    return this.status;
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private applyConsentResult(): void {
    this.status = this.consentResult;
    this.listeners.forEach((listener) => listener());
  }
}
