import type { ErrorRequestHandler, RequestHandler } from "express";
import { ZodError } from "zod";

import { ApiError, HTTP_STATUS_BY_ERROR_CODE } from "../core/errors.ts";
import { isDatabaseUnavailable } from "../db/client.ts";
import type { ErrorResponse } from "../schemas/common.ts";

function describeError(error: Error & { status?: number }): ErrorResponse {
  if (error instanceof ApiError) return { code: error.code, message: error.message };
  if (error instanceof ZodError) {
    const issues = error.issues.map(({ path, message }) => [...path, message].join(": "));
    return { code: "invalid_request", message: issues.join("; ") };
  }
  if (isDatabaseUnavailable(error)) {
    return { code: "database_unavailable", message: "The database is unavailable" };
  }
  // Express sets `status` on the errors of its body and URL parsers.
  if (error.status === 413) return { code: "payload_too_large", message: error.message };
  if (error.status && error.status < 500)
    return { code: "invalid_request", message: error.message };
  return { code: "internal_error", message: "Internal server error" };
}

export const rejectUnknownRoute: RequestHandler = (request) => {
  throw new ApiError("route_not_found", `No route matches ${request.method} ${request.path}`);
};

export const sendError: ErrorRequestHandler = (error, _request, response, _next) => {
  const body = describeError(error);
  const status = HTTP_STATUS_BY_ERROR_CODE[body.code];
  // pino-http logs `err`. Client errors are left out, because they can quote the request body.
  if (status >= 500) response.err = error;
  response.status(status).json(body);
};
