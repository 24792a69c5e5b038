import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { SystemUi } from '../services/system-ui';

/** Must run before the first render: it keeps the splash screen until `hideSplashScreen`. */
export function createExpoSystemUi(): SystemUi {
  void preventAutoHideAsync();
  return {
    applyTheme(preference, backgroundColor) {
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
      void setBackgroundColorAsync(backgroundColor);
    },
    hideSplashScreen: hide,
  };
}
