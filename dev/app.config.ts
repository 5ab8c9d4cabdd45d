import type { ExpoConfig } from "expo/config";

// Native settings come from the development client, which is built from the root project.
const config: ExpoConfig = {
  name: "Overwing",
  slug: "overwing",
  scheme: "overwing",
  userInterfaceStyle: "dark",
  platforms: ["ios", "android", "web"],
  web: { bundler: "metro", output: "single" },
  experiments: { reactCompiler: true },
};

export default config;
