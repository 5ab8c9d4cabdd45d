import { randomUUID } from "node:crypto";

import { sql } from "drizzle-orm";
import { expect } from "vitest";

import { createProviderRow } from "../dev/mocks/provider-rows.ts";
import { MOCK_API_KEY } from "../dev/mocks/upstream-mocks.ts";
import { startApi, test } from "./support/fixtures.ts";
import { postStartToken, START_TOKEN } from "./support/follow-fixtures.ts";

const LOOKUP_URL = "/lookup?flight=LH400&date=2025-03-02";

test("/health needs no install id", async ({ api }) => {
  const { body } = await api.get("/health").unset("X-Install-Id").expect(200);

  expect(body).toEqual({ status: "ok" });
});

test("other calls need an install id", async ({ api }) => {
  const { body } = await api.get(LOOKUP_URL).unset("X-Install-Id").expect(400);

  expect(body).toEqual({
    code: "invalid_request",
    message: expect.stringContaining("X-Install-Id"),
  });
});

test.for([
  ["flight=400&date=2025-03-02", "flight"],
  ["flight=LH400&date=2025-02-30", "date"],
  ["flight=LH400", "date"],
  ["flight=LH400&date=2025-03-02&lat=50", "lat"],
])("rejects ?%s and names %s", async ([query, fieldName], { api, mocks }) => {
  const { body } = await api.get(`/lookup?${query}`).expect(400);

  expect(body.message).toContain(fieldName);
  expect(mocks.provider.requests).toEqual([]);
});

test("rejects a follow that carries a field beyond the permitted ones", async ({ api }) => {
  const { body } = await postStartToken(api).send({ lat: 50 }).expect(400);

  expect(body.message).toContain("lat");
});

test("rejects a body over the size limit", async ({ api }) => {
  const { body } = await postStartToken(api, { pushToken: "a".repeat(4096) }).expect(413);

  expect(body.code).toBe("payload_too_large");
});

test("an unknown route has a coded error", async ({ api }) => {
  expect((await api.get("/flights").expect(404)).body.code).toBe("route_not_found");
});

test("responses have security headers and allow neither caching nor other origins", async ({
  api,
}) => {
  const { headers } = await api.get(LOOKUP_URL).set("Origin", "https://example.com");

  expect(headers).toMatchObject({
    "x-content-type-options": "nosniff",
    "cache-control": "no-store",
  });
  expect(headers).not.toHaveProperty("access-control-allow-origin");
});

test("limits one install without affecting another", async ({ dependencies }) => {
  const settings = { ...dependencies.settings, requestsPerMinutePerInstall: 1 };
  const api = await startApi({ ...dependencies, settings });
  await api.get(LOOKUP_URL).expect(200);

  const { body, headers } = await api.get(LOOKUP_URL).expect(429);

  expect([body.code, "retry-after" in headers]).toEqual(["rate_limited", true]);
  await api.get(LOOKUP_URL).set("X-Install-Id", randomUUID()).expect(200);
});

test("limits one address across install ids", async ({ dependencies }) => {
  const settings = { ...dependencies.settings, requestsPerMinutePerAddress: 1 };
  const api = await startApi({ ...dependencies, settings });
  await api.get(LOOKUP_URL).expect(200);

  expect((await api.get(LOOKUP_URL).set("X-Install-Id", randomUUID())).status).toBe(429);
});

test("the log of an upstream failure holds no key, install id or flight", async ({
  api,
  mocks,
  logLines,
}) => {
  const installId = randomUUID();
  mocks.provider.respond = () => ({ status: 401, body: { message: `Bad key ${MOCK_API_KEY}` } });

  await api.get(LOOKUP_URL).set("X-Install-Id", installId).expect(502);

  expect(logLines.join()).toContain("HTTP 401");
  expect(logLines.join()).not.toMatch(new RegExp(`${MOCK_API_KEY}|${installId}|LH400`));
});

test("the log of a failed query holds no push token", async ({
  api,
  mocks,
  database,
  logLines,
}) => {
  mocks.provider.respond = () => ({ body: [createProviderRow()] });
  await database.execute(sql`alter table follows add constraint reject_rows check (false)`);

  await postStartToken(api).expect(500);
  await database.execute(sql`alter table follows drop constraint reject_rows`);

  expect(logLines.join()).toContain("reject_rows");
  expect(logLines.join()).not.toContain(START_TOKEN.slice(0, 16));
});
