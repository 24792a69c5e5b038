import { render, screen } from '@testing-library/react-native';
import { createGoogleAdBanner } from './google-mobile-ads-ad-banner';

jest.mock('react-native-google-mobile-ads', () => ({ BannerAd: 'BannerAd', BannerAdSize: {} }));

it('requests a non-personalized ad with no targeting data', () => {
  const AdBanner = createGoogleAdBanner({ ios: 'ios-unit', android: 'android-unit' });

  render(<AdBanner width={320} onLoad={jest.fn()} />);

  expect(screen.root).toHaveProp('requestOptions', { requestNonPersonalizedAdsOnly: true });
});
