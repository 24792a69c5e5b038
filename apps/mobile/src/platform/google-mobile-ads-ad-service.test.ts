import { createGoogleAdService } from './google-mobile-ads-ad-service';

const mockConsent = {
  gatherConsent: jest.fn(),
  getConsentInfo: jest.fn(),
  showPrivacyOptionsForm: jest.fn(),
};
const mockSdk = { initialize: jest.fn(), setRequestConfiguration: jest.fn() };

jest.mock('react-native-google-mobile-ads', () => ({
  get AdsConsent() {
    return mockConsent;
  },
  AdsConsentPrivacyOptionsRequirementStatus: { REQUIRED: 'REQUIRED' },
  MaxAdContentRating: { PG: 'PG' },
  MobileAds: () => mockSdk,
}));

const obtainedConsent = { canRequestAds: true, privacyOptionsRequirementStatus: 'REQUIRED' };
const unknownConsent = { canRequestAds: false, privacyOptionsRequirementStatus: 'UNKNOWN' };

beforeEach(() => {
  jest.clearAllMocks();
  mockConsent.gatherConsent.mockResolvedValue(obtainedConsent);
});

it.each([
  [obtainedConsent, { canShowAds: true, hasPrivacyOptions: true }],
  [unknownConsent, { canShowAds: false, hasPrivacyOptions: false }],
])('maps the consent %j to the status %j', async (consent, expectedStatus) => {
  mockConsent.gatherConsent.mockResolvedValue(consent);
  const adService = createGoogleAdService();

  await adService.startAds();

  expect(adService.getStatus()).toEqual(expectedStatus);
});

it('does not initialize the SDK without consent', async () => {
  mockConsent.gatherConsent.mockResolvedValue(unknownConsent);

  await createGoogleAdService().startAds();

  expect(mockSdk.initialize).not.toHaveBeenCalled();
});

it('uses the stored consent when the consent request fails', async () => {
  mockConsent.gatherConsent.mockRejectedValue(new Error('consent-update-failed'));
  mockConsent.getConsentInfo.mockResolvedValue(obtainedConsent);

  await createGoogleAdService().startAds();

  expect(mockSdk.initialize).toHaveBeenCalledTimes(1);
});

it('requests consent once for repeated calls', async () => {
  const adService = createGoogleAdService();

  await Promise.all([adService.startAds(), adService.startAds()]);
  await adService.startAds();

  expect(mockConsent.gatherConsent).toHaveBeenCalledTimes(1);
});

it('requests consent again after a call that obtained none', async () => {
  mockConsent.gatherConsent.mockResolvedValueOnce(unknownConsent);
  const adService = createGoogleAdService();

  await adService.startAds();
  await adService.startAds();

  expect(adService.getStatus().canShowAds).toBe(true);
});

it('applies the result of the privacy options form', async () => {
  mockConsent.showPrivacyOptionsForm.mockResolvedValue({
    ...obtainedConsent,
    canRequestAds: false,
  });
  const adService = createGoogleAdService();
  await adService.startAds();

  await adService.showPrivacyOptions();

  expect(adService.getStatus()).toEqual({ canShowAds: false, hasPrivacyOptions: true });
});
