export type ErrorCode =
  | "flight_not_found"
  | "arrival_not_after_departure"
  | "invalid_local_time"
  | "not_enough_space"
  | "encoder_failed"
  | "encoder_unsupported"
  | "render_interrupted"
  | "render_in_progress"
  | "journey_flight_count"
  | "photo_library_denied"
  | "photo_unreadable"
  | "lookup_unavailable"
  | "no_registrations_left"
  | "recording_in_progress"
  | "recording_start_failed"
  | "recording_write_failed"
  | "watch_chunk_invalid"
  | "import_missing_column"
  | "archive_too_large"
  | "import_file_too_large"
  | "import_too_many_rows"
  | "import_not_utf8"
  | "import_unknown_format"
  | "import_ambiguous_date"
  | "archive_invalid"
  | "archive_too_new";

export type ErrorDetails = Readonly<Record<string, string | number>>;

/** An expected failure. `lib/error-messages` turns its code and details into text for the user. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(
    code: ErrorCode,
    message: string,
    options: { cause?: unknown; details?: ErrorDetails } = {},
  ) {
    super(message, { cause: options.cause });
    this.name = "AppError";
    this.code = code;
    this.details = options.details ?? {};
  }
}

export function getErrorCode(error: unknown): ErrorCode | null {
  return error instanceof AppError ? error.code : null;
}
