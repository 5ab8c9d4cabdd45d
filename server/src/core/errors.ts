export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  route_not_found: 404,
  leg_not_found: 404,
  flight_not_landed: 404,
  path_not_found: 404,
  follow_not_found: 404,
  flight_ended: 409,
  follow_limit_reached: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  upstream_failed: 502,
  upstream_budget_exhausted: 503,
  database_unavailable: 503,
  upstream_timeout: 504,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

/** An expected failure. `code` and `message` are sent to the client; `cause` is only logged. */
export class ApiError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}
