const UNTRANSPILED_PACKAGES = [
  "(@?react-native|@?expo|@shopify|@tabler|@formatjs)[^/]*",
  "standard-navigation|uniwind|burnt",
].join("|");

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ["<rootDir>/src", "<rootDir>/test"],
    testMatch: ["**/*.test.tsx"],
    testEnvironment: "<rootDir>/test/jest-environment.js",
    resolver: "<rootDir>/test/jest-resolver.js",
    setupFiles: ["@shopify/react-native-skia/jestSetup.js"],
    setupFilesAfterEnv: ["<rootDir>/test/jest-setup.ts"],
    moduleNameMapper: { "\\.css$": "<rootDir>/test/empty-module.js" },
    transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES})/)`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = { projects: ["ios", "android"].map(createProject), testTimeout: 180_000 };
