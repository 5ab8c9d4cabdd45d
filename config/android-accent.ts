import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidStyles } from "expo/config-plugins";

/** Colours Android's alerts, date pickers and text selection, which are otherwise AppCompat's teal. */
export function withAndroidAccent(config: ExpoConfig, color: string): ExpoConfig {
  return withAndroidStyles(config, (stylesConfig) => {
    stylesConfig.modResults = AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: "colorAccent",
      value: color,
    });
    return stylesConfig;
  });
}
