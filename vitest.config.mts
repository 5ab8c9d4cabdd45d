import { fileURLToPath } from "node:url";

import { transformAsync } from "@babel/core";
import { defineConfig, type Plugin } from "vitest/config";

function resolveDirectory(name: string): string {
  return fileURLToPath(new URL(name, import.meta.url));
}

const linguiMacros: Plugin = {
  name: "lingui-macros",
  async transform(code, filename) {
    if (!code.includes("@lingui/core/macro")) return null;
    const plugins = ["@lingui/babel-plugin-lingui-macro"];
    const result = await transformAsync(code, { filename, plugins, configFile: false });
    return result?.code;
  },
};

const sqlText: Plugin = {
  name: "sql-text",
  transform: (code, filename) =>
    filename.endsWith(".sql") ? `export default ${JSON.stringify(code)};` : null,
};

export default defineConfig({
  plugins: [linguiMacros, sqlText],
  resolve: {
    alias: {
      "@": resolveDirectory("src"),
      "@assets": resolveDirectory("assets"),
      "@test": resolveDirectory("test"),
      "@dev": resolveDirectory("dev"),
      "@shopify/react-native-skia": resolveDirectory("test/skia.ts"),
    },
  },
  test: {
    include: ["{config,src,dev,test}/**/*.test.ts"],
    setupFiles: ["test/vitest-setup.ts"],
    testTimeout: 120_000,
  },
});
