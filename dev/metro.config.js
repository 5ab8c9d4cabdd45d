const path = require("node:path");

const { createMetroConfig } = require("../metro.base");

const config = createMetroConfig(__dirname);
const appDirectories = ["src", "assets", "modules"].map((name) => path.join(__dirname, "..", name));

module.exports = { ...config, watchFolders: [...config.watchFolders, ...appDirectories] };
