require("tsx/cjs");

const { assertReleaseApiUrl } = require("./config/api-url");
const { createMetroConfig } = require("./metro.base");

// Only release builds bundle this project. Development bundles dev/.
assertReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL);

module.exports = createMetroConfig(__dirname);
