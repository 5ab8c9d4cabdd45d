import type { ExpoConfig } from "expo/config";

/** Adds the Live Activity extension and local notifications. `config` must have a bundle id. */
export function withFollowing(config: ExpoConfig): ExpoConfig {
  const appId = config.ios?.bundleIdentifier;
  return {
    ...config,
    plugins: [
      ...(config.plugins ?? []),
      [
        "expo-widgets",
        {
          bundleIdentifier: `${appId}.widgets`,
          groupIdentifier: `group.${appId}`,
          enablePushNotifications: true,
        },
      ],
      ["expo-notifications", { icon: "./assets/icons/notification.png", color: "#f5a843" }],
    ],
  };
}
