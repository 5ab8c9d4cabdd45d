const { getDefaultConfig } = require("expo/metro-config");
const { withUniwindConfig } = require("uniwind/metro");

/** The Metro configuration that the app and the dev entry share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.sourceExts.push("sql");
  // Uniwind resolves these paths against the working directory, which is the repository root.
  return withUniwindConfig(config, {
    cssEntryFile: "./src/global.css",
    dtsFile: "./src/types/uniwind.d.ts",
  });
}

module.exports = { createMetroConfig };
