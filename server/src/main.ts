import { createApp } from "./app.ts";
import { getSettings, parseConfig, productionConfigSchema } from "./config.ts";
import { openDatabase } from "./db/client.ts";
import type { Dependencies } from "./dependencies.ts";
import { createLogger } from "./logger.ts";
import { runServer } from "./run-server.ts";
import { createUpstreams } from "./upstreams/create-upstreams.ts";

try {
  const config = parseConfig(productionConfigSchema, process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const dependencies: Dependencies = {
    ...createUpstreams(config, logger),
    database: openDatabase(config.DATABASE_URL, logger),
    logger,
    settings: getSettings(config),
    getNow: Date.now,
  };
  await runServer(createApp(dependencies), dependencies, config);
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
