import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";

import type { ServerConfig } from "./config.ts";
import { applyMigrations } from "./db/client.ts";
import type { Dependencies } from "./dependencies.ts";
import { startJobs } from "./jobs/start-jobs.ts";

/** Migrates, starts the jobs and listens. SIGINT or SIGTERM ends the process after pending work. */
export async function runServer(
  listener: RequestListener,
  dependencies: Dependencies,
  config: ServerConfig,
): Promise<void> {
  const { database, logger, pushSender } = dependencies;
  await applyMigrations(database).catch(({ cause, message }: Error) => {
    // A refused connection to a name with several addresses has a code but no message.
    const { code, message: causeMessage } = Object(cause) as NodeJS.ErrnoException;
    throw new Error(`Cannot use the database at DATABASE_URL: ${causeMessage || code || message}`);
  });

  // pg-boss 10 does not await the query that completes a job, so it rejects unhandled in an outage.
  process.on("unhandledRejection", (error) => logger.error({ err: error }, "Unhandled rejection"));
  const jobs = await startJobs(dependencies, config.DATABASE_URL);

  const server = createServer(listener).listen(config.PORT);
  await once(server, "listening");
  logger.info({ address: server.address() }, "Listening");

  await Promise.race([once(process, "SIGINT"), once(process, "SIGTERM")]);
  logger.info("Shutting down");
  // close() keeps serving a keep-alive connection for as long as a proxy sends requests on it.
  server.prependListener("request", (_request, response) => {
    response.setHeader("Connection", "close");
  });
  await Promise.allSettled([once(server.close(), "close"), jobs.stop()]);
  await Promise.allSettled([pushSender?.close(), database.$client.end()]);
}
