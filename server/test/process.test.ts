import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { Agent } from "node:http";
import { text } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";

import supertest from "supertest";
import { expect, onTestFinished, vi } from "vitest";

import { spawnDevEntry, startServerProcess } from "../dev/server-process.ts";
import { DAY_MS, formatDate } from "../src/core/time.ts";
import { test } from "./support/fixtures.ts";
import { postStartToken } from "./support/follow-fixtures.ts";
import { startDatabaseProxy } from "./support/tcp-proxy.ts";

async function startServer(databaseUrl: string) {
  const server = await startServerProcess(databaseUrl);
  onTestFinished(async () => void (await server.stop()));
  return { ...server, api: supertest.agent(server.url).set("X-Install-Id", randomUUID()) };
}

test("answers 503 while the database is away, stays up and recovers", async ({ databaseUrl }) => {
  const proxy = await startDatabaseProxy(databaseUrl);
  const { api } = await startServer(proxy.url);
  const lookupId = `LH400_${formatDate(Date.now() + 3 * DAY_MS, "UTC")}_FRA`;
  const rounds: string[][] = [];
  const load = new AbortController();
  const loadEnd = (async () => {
    while (!load.signal.aborted) {
      const responses = await Promise.all([
        api.get("/health"),
        api.get("/lookup?flight=LH400&date=2025-03-02"),
        api.get("/path/KL1002_2025-03-02_LHR"),
        ...Array.from({ length: 12 }, () => postStartToken(api, { lookupId })),
      ]);
      rounds.push(responses.map(({ status, body }) => `${status} ${body.code ?? "ok"}`));
    }
  })();
  const waitForRound = (outcome: string) =>
    vi.waitUntil(() => rounds.at(-1)?.every((other) => other === outcome), { timeout: 30_000 });

  for (let outageIndex = 0; outageIndex < 3; outageIndex++) {
    await waitForRound("200 ok");
    proxy.stop();
    await waitForRound("503 database_unavailable");
    await proxy.restart();
  }
  await waitForRound("200 ok");
  load.abort();
  await loadEnd;

  expect(new Set(rounds.flat())).toEqual(new Set(["200 ok", "503 database_unavailable"]));
});

test("SIGTERM lets a pending request finish and exits with 0", async ({ databaseUrl }) => {
  const { api, stop } = await startServer(databaseUrl);
  const slowResponse = api.get("/lookup?flight=BA117&date=2025-03-02").then(({ status }) => status);
  await sleep(1000);

  expect(await Promise.all([slowResponse, stop()])).toEqual([504, 0]);
});

test("SIGTERM closes a keep-alive connection that stays in use", async ({ databaseUrl }) => {
  const { api, stop } = await startServer(databaseUrl);
  const agent = new Agent({ keepAlive: true, maxSockets: 1 });
  onTestFinished(() => agent.destroy());
  const slowResponse = api.get("/lookup?flight=BA117&date=2025-03-02").agent(agent).then();
  await sleep(1000);

  void stop();
  await slowResponse;

  expect((await api.get("/health").agent(agent)).headers.connection).toBe("close");
});

test("without a reachable database the dev entry says what to set", async ({ databaseUrl }) => {
  const proxy = await startDatabaseProxy(databaseUrl);
  proxy.stop();

  const child = spawnDevEntry(proxy.url);
  const [output, [exitCode]] = await Promise.all([text(child.stderr), once(child, "exit")]);

  expect(output).toMatch(/ECONNREFUSED[^]*createdb overwing[^]*DATABASE_URL=/);
  expect(exitCode).toBe(1);
});
