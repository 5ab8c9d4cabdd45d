import { readFileSync } from "node:fs";

import { expect, test } from "vitest";

import { createOpenApiDocument } from "../scripts/openapi-document.ts";

test("openapi.json matches the schemas (run npm run generate:api in the root)", () => {
  const committed = readFileSync(new URL("../openapi.json", import.meta.url), "utf8");

  expect(JSON.parse(committed)).toEqual(createOpenApiDocument());
});
