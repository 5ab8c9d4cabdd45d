import type { Request, RequestHandler, Response } from "express";
import type { Logger } from "pino";
import { pinoHttp } from "pino-http";

import { serializeError } from "../logger.ts";

/** Logs the method and the first path segment, and so no address, install id or flight. */
export function createRequestLog(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => `${request.method} /${request.originalUrl.split(/[/?]/)[1]}`,
      res: (response: Response) => response.statusCode,
      err: serializeError,
    },
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? "error" : "info"),
  });
}
