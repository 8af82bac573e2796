import {
  AndroidConfig,
  type ConfigPlugin,
  type Mod,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

import { DARK_THEME, LIGHT_THEME } from '../constants/theme';

const COLOR_NAME = 'colorAccent';

function createColorMod(value: string): Mod<AndroidConfig.Resources.ResourceXML> {
  return (modConfig) => {
    const color = { name: COLOR_NAME, value };
    modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, color);
    return modConfig;
  };
}

/** Colours Android's date and time dialogs and text selection handles, which default to teal. */
const withAndroidAccentColor: ConfigPlugin = (config) => {
  config = withAndroidColors(config, createColorMod(LIGHT_THEME.colors.accent));
  config = withAndroidColorsNight(config, createColorMod(DARK_THEME.colors.accent));
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    });
    return modConfig;
  });
};

export default withAndroidAccentColor;
