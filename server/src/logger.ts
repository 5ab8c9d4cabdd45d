import { DrizzleQueryError } from "drizzle-orm";
import { type DestinationStream, type LevelWithSilent, type Logger, pino } from "pino";

/** Keeps named fields only: Drizzle's message and PostgreSQL's `detail` contain push tokens. */
export function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) return serializeError(error.cause);
  const { message, code, stack, cause } = Object(error) as NodeJS.ErrnoException;
  return { message, code, stack, cause: cause ? serializeError(cause) : undefined };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
