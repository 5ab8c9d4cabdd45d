import { z } from "zod";

import type { Settings } from "./dependencies.ts";

const positiveIntegerSchema = z.coerce.number().int().positive();
const APNS_CREDENTIAL_NAMES = [
  "APNS_KEY",
  "APNS_KEY_ID",
  "APNS_TEAM_ID",
  "APNS_BUNDLE_ID",
] as const;

export const serverConfigSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "Expected a URL such as postgres://user:password@host/overwing"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
});

export const productionConfigSchema = serverConfigSchema
  .extend({
    AERODATABOX_API_KEY: z.string().regex(/^[!-~]+$/, "Expected printable ASCII without spaces"),
    AERODATABOX_CHANNEL: z.enum(["direct", "rapidapi", "apimarket"]).default("direct"),
    AERODATABOX_REQUESTS_PER_SECOND: positiveIntegerSchema.default(1),
    AERODATABOX_DAILY_CALL_LIMIT: positiveIntegerSchema.default(600),
    AERODATABOX_DAILY_CALL_LIMIT_PER_INSTALL: positiveIntegerSchema.optional(),
    AERODATABOX_DAILY_CALL_LIMIT_PER_ADDRESS: positiveIntegerSchema.optional(),
    CONTACT_URL: z.url({ normalize: true }).optional(),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    REQUESTS_PER_MINUTE_PER_INSTALL: positiveIntegerSchema.default(60),
    REQUESTS_PER_MINUTE_PER_ADDRESS: positiveIntegerSchema.default(300),
    APNS_KEY: z
      .string()
      .includes("BEGIN PRIVATE KEY", "Expected the text of a .p8 file")
      .optional(),
    APNS_KEY_ID: z.string().optional(),
    APNS_TEAM_ID: z.string().optional(),
    APNS_BUNDLE_ID: z.string().optional(),
    APNS_ENVIRONMENT: z.enum(["production", "sandbox"]).default("production"),
  })
  .superRefine((config, context) => {
    const missingNames = APNS_CREDENTIAL_NAMES.filter((name) => config[name] === undefined);
    if (missingNames.length === APNS_CREDENTIAL_NAMES.length) return;
    for (const name of missingNames) {
      context.addIssue({
        code: "custom",
        path: [name],
        message: "Required with other APNS_ values",
      });
    }
  });

export type ServerConfig = z.infer<typeof serverConfigSchema>;
export type ProductionConfig = z.infer<typeof productionConfigSchema>;

/** A followed flight costs up to 30 calls, so a share of a small budget would not cover one. */
const MIN_DEFAULT_INSTALL_QUOTA = 100;

export function getSettings(config: ProductionConfig): Settings {
  const dailyLimit = config.AERODATABOX_DAILY_CALL_LIMIT;
  const defaultInstallQuota = Math.max(MIN_DEFAULT_INSTALL_QUOTA, Math.ceil(dailyLimit / 6));
  // Behind a TLS proxy that is not trusted, all clients have the proxy's address.
  const defaultAddressQuota = config.TRUSTED_PROXY_COUNT > 0 ? 2 * defaultInstallQuota : dailyLimit;
  return {
    dailyProviderCallLimit: dailyLimit,
    dailyProviderCallLimitPerInstall:
      config.AERODATABOX_DAILY_CALL_LIMIT_PER_INSTALL ?? defaultInstallQuota,
    dailyProviderCallLimitPerAddress:
      config.AERODATABOX_DAILY_CALL_LIMIT_PER_ADDRESS ?? defaultAddressQuota,
    requestsPerMinutePerInstall: config.REQUESTS_PER_MINUTE_PER_INSTALL,
    requestsPerMinutePerAddress: config.REQUESTS_PER_MINUTE_PER_ADDRESS,
    trustedProxyCount: config.TRUSTED_PROXY_COUNT,
  };
}

/** An empty variable counts as unset. The error names each bad variable but not its value. */
export function parseConfig<Config>(
  schema: z.ZodType<Config>,
  environment: NodeJS.ProcessEnv,
): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? "Required" : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join(".")}: ${issue.message}`);
  throw new Error(["Invalid configuration (see .env.example):", ...lines].join("\n"));
}
