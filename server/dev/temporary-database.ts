import { randomUUID } from "node:crypto";

import pg from "pg";

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

const SETUP_HINT =
  "Set TEST_DATABASE_URL to a PostgreSQL database whose role may create databases, " +
  "for example postgres://user:password@localhost:5432/postgres";

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Creates an empty database on the server at TEST_DATABASE_URL, whose own data stays untouched. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const adminUrl = process.env.TEST_DATABASE_URL;
  if (!adminUrl) throw new Error(`TEST_DATABASE_URL is not set. ${SETUP_HINT}`);
  const name = `overwing_tmp_${randomUUID().replaceAll("-", "")}`;
  await runStatement(adminUrl, `create database ${name}`).catch((cause) => {
    throw new Error(`Cannot create a database at TEST_DATABASE_URL. ${SETUP_HINT}`, { cause });
  });

  const url = new URL(adminUrl);
  url.pathname = name;
  return {
    url: url.href,
    drop: () => runStatement(adminUrl, `drop database ${name} with (force)`),
  };
}
