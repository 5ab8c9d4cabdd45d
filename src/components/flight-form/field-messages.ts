import { t } from "@lingui/core/macro";

import type { FieldErrorCode, FlightFormErrors } from "@/core/flights/flight-form";
import { getErrorCodeMessage } from "@/lib/error-messages";

const FIELD_MESSAGES: Record<FieldErrorCode, () => string> = {
  airport_required: () => t`Choose both airports.`,
  exact_date_required: () => t`Pick the exact day to save times.`,
  departure_time_required: () => t`Set the departure time too.`,
  arrival_not_after_departure: () => getErrorCodeMessage("arrival_not_after_departure"),
  invalid_flight_number: () => t`Use the airline code and number, like LH400.`,
};

export function getFieldMessage(code: FieldErrorCode | undefined): string | undefined {
  return code && FIELD_MESSAGES[code]();
}

/** Names the first group of fields that has an error. */
export function getErrorSummary(errors: FlightFormErrors): string | undefined {
  if (errors.departureAirport || errors.arrivalAirport) return t`Check the airports.`;
  if (errors.date || errors.departureTime || errors.arrivalTime)
    return t`Check the date and times.`;
  return errors.flightNumber && t`Check the flight number.`;
}
