const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");
const initCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");
const initSqlJs = require("sql.js");

const modules = Promise.all([initCanvasKit(), initSqlJs()]);

/** Provides the WebAssembly modules that stand in for native Skia and SQLite. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    [this.global.CanvasKit, this.global.sqlJs] = await modules;
  }
};
