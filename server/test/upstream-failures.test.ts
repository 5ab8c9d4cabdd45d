import { expect, onTestFinished } from "vitest";

import type { MockResponse } from "../dev/mocks/http-mock.ts";
import { createProviderRow } from "../dev/mocks/provider-rows.ts";
import { startUpstreamMocks } from "../dev/mocks/upstream-mocks.ts";
import { startApi, test } from "./support/fixtures.ts";

const LOOKUP_URL = "/lookup?flight=LH400&date=2025-03-02";

test.for<[string, MockResponse]>([
  ["a date out of range", { status: 400, body: { message: "Date is out of range" } }],
  ["an HTML 403 page", { status: 403, body: "<html><body>Forbidden</body></html>" }],
  ["an HTML page with status 200", { body: "<html><body>Maintenance</body></html>" }],
  ["a 404", { status: 404 }],
  ["a persistent 503", { status: 503 }],
  ["an empty body with status 200", { body: "" }],
  ["JSON of another shape", { body: { flights: [] } }],
])("answers 502 when the provider sends %s", async ([, response], { api, mocks }) => {
  mocks.provider.respond = () => response;

  const { status, body } = await api.get(LOOKUP_URL);

  expect([status, body.code]).toEqual([502, "upstream_failed"]);
});

test("answers 502 when the provider refuses the connection", async ({ api, mocks }) => {
  mocks.provider.close();

  expect((await api.get(LOOKUP_URL)).status).toBe(502);
});

test("answers 504 when the provider does not respond", async ({ dependencies }) => {
  const mocks = await startUpstreamMocks(dependencies.getNow, 200);
  onTestFinished(mocks.close);
  mocks.provider.respond = () => new Promise(() => {});
  const api = await startApi({ ...dependencies, ...mocks.clients });

  const { status, body } = await api.get(LOOKUP_URL);

  expect([status, body.code]).toEqual([504, "upstream_timeout"]);
});

test.for([429, 500])("retries once after HTTP %i", async (status, { api, mocks }) => {
  mocks.provider.respond = () =>
    mocks.provider.requests.length === 1 ? { status } : { body: [createProviderRow()] };

  const { body } = await api.get(LOOKUP_URL).expect(200);

  expect(body.legs).toHaveLength(1);
});

test("makes no call until Retry-After has passed", async ({ api, mocks }) => {
  mocks.provider.respond = () => ({ status: 429, headers: { "Retry-After": "120" } });

  await api.get(LOOKUP_URL).expect(502);
  await api.get("/lookup?flight=LH401&date=2025-03-02").expect(502);

  expect(mocks.provider.requests).toHaveLength(1);
});

test("does not send the key to the target of a redirect", async ({ api, mocks }) => {
  mocks.provider.respond = () => ({ status: 302, headers: { Location: mocks.archive.url } });

  await api.get(LOOKUP_URL).expect(502);

  expect(mocks.archive.requests).toEqual([]);
});
