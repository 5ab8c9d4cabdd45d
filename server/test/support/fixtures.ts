import { randomUUID } from "node:crypto";
import { createServer } from "node:http";

import { sql } from "drizzle-orm";
import type { Logger } from "pino";
import supertest from "supertest";
import { test as baseTest, onTestFinished } from "vitest";

import { UNLIMITED_SETTINGS } from "../../dev/fakes/create-fake-upstreams.ts";
import { closeHttpServer, listenOnLoopback } from "../../dev/mocks/http-mock.ts";
import { startUpstreamMocks, type UpstreamMocks } from "../../dev/mocks/upstream-mocks.ts";
import { createTemporaryDatabase } from "../../dev/temporary-database.ts";
import { createApp } from "../../src/app.ts";
import { applyMigrations, type Database, openDatabase } from "../../src/db/client.ts";
import type { Dependencies } from "../../src/dependencies.ts";
import { createLogger } from "../../src/logger.ts";

export type ApiClient = ReturnType<typeof supertest.agent>;

export interface Clock {
  nowMs: number;
  set(instant: string): void;
}

interface Fixtures {
  databaseUrl: string;
  database: Database;
  clock: Clock;
  logLines: string[];
  logger: Logger;
  mocks: UpstreamMocks;
  /** The production upstream clients, connected to `mocks`. */
  dependencies: Dependencies;
  api: ApiClient;
}

/** Serves the app on loopback until the test ends. The client has an install id of its own. */
export async function startApi(dependencies: Dependencies): Promise<ApiClient> {
  const server = createServer(createApp(dependencies));
  const port = await listenOnLoopback(server);
  onTestFinished(() => closeHttpServer(server));
  return supertest.agent(`http://127.0.0.1:${port}`).set("X-Install-Id", randomUUID());
}

/* oxlint-disable no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern. */
export const test = baseTest.extend<Fixtures>({
  databaseUrl: [
    async ({}, provide) => {
      const temporaryDatabase = await createTemporaryDatabase();
      await provide(temporaryDatabase.url);
      await temporaryDatabase.drop();
    },
    { scope: "file" },
  ],
  database: async ({ databaseUrl, logger }, provide) => {
    const database = openDatabase(databaseUrl, logger);
    await applyMigrations(database);
    await database.execute(
      sql`truncate cached_lookups, cached_paths, provider_usage, client_usage, follows, followed_legs, pending_ends`,
    );
    await provide(database);
    await database.$client.end();
  },
  clock: async ({}, provide) => {
    const clock: Clock = {
      nowMs: Date.parse("2025-03-02T06:00Z"),
      set(instant) {
        clock.nowMs = Date.parse(instant);
      },
    };
    await provide(clock);
  },
  logLines: ({}, provide) => provide([]),
  logger: ({ logLines }, provide) =>
    provide(createLogger("debug", { write: (line) => void logLines.push(line) })),
  mocks: async ({ clock }, provide) => {
    const mocks = await startUpstreamMocks(() => clock.nowMs);
    await provide(mocks);
    mocks.close();
  },
  dependencies: ({ database, clock, logger, mocks }, provide) =>
    provide({
      ...mocks.clients,
      pushSender: null,
      database,
      logger,
      settings: UNLIMITED_SETTINGS,
      getNow: () => clock.nowMs,
    }),
  api: async ({ dependencies }, provide) => provide(await startApi(dependencies)),
});
