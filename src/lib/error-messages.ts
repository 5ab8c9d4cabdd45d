import { t } from "@lingui/core/macro";

import { AppError, type ErrorCode, type ErrorDetails } from "@/core/app-error";
import { describeFilmFailure } from "@/utils/film-text";

const ERROR_MESSAGES: Record<ErrorCode, (details: ErrorDetails) => string> = {
  flight_not_found: () => t`This flight is no longer in your log.`,
  arrival_not_after_departure: () => t`Arrival must be after departure.`,
  invalid_local_time: () => t`That date or time isn’t valid.`,
  not_enough_space: () => t`Not enough space`,
  encoder_failed: () => describeFilmFailure("encoder_failed").title,
  encoder_unsupported: () => describeFilmFailure("encoder_unsupported").title,
  render_interrupted: () => describeFilmFailure("render_interrupted").title,
  render_in_progress: () => t`Another film is still rendering.`,
  journey_flight_count: () => t`A journey needs 2 to 20 flights.`,
  photo_library_denied: () => t`Overwing isn’t allowed to add to your photo library.`,
  photo_unreadable: () => t`That photo couldn’t be opened.`,
  lookup_unavailable: () => t`Lookup unavailable`,
  no_registrations_left: () => t`No free registrations left`,
  recording_in_progress: () => t`Another flight is already being recorded.`,
  recording_start_failed: () => t`The recording couldn’t start. Try again.`,
  recording_write_failed: () => t`New points can’t be saved. Everything recorded so far is safe.`,
  watch_chunk_invalid: () => t`Some points from your watch were damaged and were left out.`,
  import_missing_column: ({ column }) =>
    t`This file has no “${column}” column. Export it again with all its columns.`,
  archive_too_large: () =>
    t`An archive can hold up to 4 GB. Save it without films, and save the films to Photos.`,
  import_file_too_large: () => t`This file is larger than 20 MB.`,
  import_too_many_rows: () => t`This file has more than 20,000 rows.`,
  import_not_utf8: () => t`This file isn’t UTF-8 text. Save it as “CSV UTF-8” and try again.`,
  import_unknown_format: () =>
    t`This isn’t a CSV export from Flighty, myFlightradar24, OpenFlights or Overwing.`,
  import_ambiguous_date: ({ line, value }) =>
    t`Line ${line} has the date ${value}, which could be day first or month first. Save the dates as YYYY-MM-DD and try again.`,
  archive_invalid: () => t`This archive is damaged or isn’t from Overwing. Nothing was changed.`,
  archive_too_new: () => t`This archive is from a newer Overwing. Update the app to restore it.`,
};

export function getErrorCodeMessage(code: ErrorCode, details: ErrorDetails = {}): string {
  return ERROR_MESSAGES[code](details);
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof AppError) return getErrorCodeMessage(error.code, error.details);
  return t`Something went wrong. Try again.`;
}
