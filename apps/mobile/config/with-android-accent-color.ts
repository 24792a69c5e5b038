import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';
import { darkTheme, lightTheme } from '../src/ui/theme-tokens';

const { Colors, Styles } = AndroidConfig;
const name = 'colorAccent';

/** Sets the color of Android's dialog buttons, time picker and text handles, teal by default. */
export const withAndroidAccentColor: ConfigPlugin = (config) => {
  config = withAndroidColors(config, (modConfig) => {
    modConfig.modResults = Colors.assignColorValue(modConfig.modResults, {
      name,
      value: lightTheme.colors.accent,
    });
    return modConfig;
  });
  config = withAndroidColorsNight(config, (modConfig) => {
    modConfig.modResults = Colors.assignColorValue(modConfig.modResults, {
      name,
      value: darkTheme.colors.accent,
    });
    return modConfig;
  });
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name,
      value: `@color/${name}`,
    });
    return modConfig;
  });
};
