import { expect, test } from "vitest";

import { assertReleaseApiUrl } from "./api-url";

test("accepts an HTTPS address", () => {
  expect(() => assertReleaseApiUrl("https://api.example.com")).not.toThrow();
});

test.each([undefined, "", "http://api.example.com", "api.example.com"])("refuses %j", (value) => {
  expect(() => assertReleaseApiUrl(value)).toThrow("EXPO_PUBLIC_API_URL");
});
