import { existsSync } from "node:fs";
import { userInfo } from "node:os";

import cors from "cors";
import express from "express";

import { createApp } from "../src/app.ts";
import { parseConfig, serverConfigSchema } from "../src/config.ts";
import { openDatabase } from "../src/db/client.ts";
import type { Dependencies } from "../src/dependencies.ts";
import { createLogger } from "../src/logger.ts";
import { runServer } from "../src/run-server.ts";
import { createFakeUpstreams, UNLIMITED_SETTINGS } from "./fakes/create-fake-upstreams.ts";

const LINUX_SOCKET_DIRECTORY = "/var/run/postgresql";
const SETUP_HINT = `The app runs without the server, but cannot add flights by number.
Start PostgreSQL and run "createdb overwing", or set DATABASE_URL in server/.env, for example:
  DATABASE_URL=postgres://user:password@localhost:5432/overwing`;

/** Connects as `createdb` does. Linux packages ask for a password on TCP but not on the socket. */
function getDefaultDatabaseUrl(): string {
  const host = existsSync(LINUX_SOCKET_DIRECTORY) ? LINUX_SOCKET_DIRECTORY : "localhost";
  return `postgres://${encodeURIComponent(userInfo().username)}@${encodeURIComponent(host)}/overwing`;
}

try {
  const config = parseConfig(serverConfigSchema, {
    ...process.env,
    DATABASE_URL: process.env.DATABASE_URL || getDefaultDatabaseUrl(),
  });
  const logger = createLogger(config.LOG_LEVEL);
  const dependencies: Dependencies = {
    ...createFakeUpstreams(logger, Date.now),
    database: openDatabase(config.DATABASE_URL, logger),
    logger,
    settings: UNLIMITED_SETTINGS,
    getNow: Date.now,
  };
  // The browser preview has another origin. A phone needs no CORS.
  await runServer(express().use(cors(), createApp(dependencies)), dependencies, config);
} catch (error) {
  const { message } = error as Error;
  console.error(message.includes("DATABASE_URL") ? `${message}\n${SETUP_HINT}` : message);
  process.exit(1);
}
