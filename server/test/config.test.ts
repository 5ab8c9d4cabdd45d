import { expect, test } from "vitest";

import { getSettings, parseConfig, productionConfigSchema } from "../src/config.ts";

const REQUIRED_VARIABLES = {
  DATABASE_URL: "postgres://localhost/overwing",
  AERODATABOX_API_KEY: "key",
};

function parseVariables(variables: NodeJS.ProcessEnv) {
  return parseConfig(productionConfigSchema, { ...REQUIRED_VARIABLES, ...variables });
}

test("a key and a database address are enough", () => {
  expect(parseVariables({ APNS_KEY: "" })).toMatchObject({ PORT: 8787, TRUSTED_PROXY_COUNT: 0 });
});

test.each([
  [{}, 100, 600],
  [{ TRUSTED_PROXY_COUNT: "1" }, 100, 200],
  [{ TRUSTED_PROXY_COUNT: "1", AERODATABOX_DAILY_CALL_LIMIT: "6000" }, 1000, 2000],
  [{ TRUSTED_PROXY_COUNT: "1", AERODATABOX_DAILY_CALL_LIMIT: "60" }, 100, 200],
  [{ AERODATABOX_DAILY_CALL_LIMIT_PER_INSTALL: "30" }, 30, 600],
  [{ AERODATABOX_DAILY_CALL_LIMIT_PER_ADDRESS: "300" }, 100, 300],
])(
  "%j allows %i daily calls per install and %i per address",
  (variables, perInstall, perAddress) => {
    expect(getSettings(parseVariables(variables))).toMatchObject({
      dailyProviderCallLimitPerInstall: perInstall,
      dailyProviderCallLimitPerAddress: perAddress,
    });
  },
);

test.each([
  [{ DATABASE_URL: "" }, "DATABASE_URL: Required"],
  [{ AERODATABOX_API_KEY: undefined }, "AERODATABOX_API_KEY: Required"],
  [{ PORT: "http" }, "PORT"],
  [{ AERODATABOX_CHANNEL: "other" }, "AERODATABOX_CHANNEL"],
  [{ APNS_KEY_ID: "ABC123" }, "APNS_TEAM_ID"],
])("the error for %j names the variable", (variables, expected) => {
  expect(() => parseVariables(variables)).toThrow(expected);
});

test("the error does not repeat a secret value", () => {
  expect(() => parseVariables({ DATABASE_URL: "mysql://user:secret@host" })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining("secret") }),
  );
});
