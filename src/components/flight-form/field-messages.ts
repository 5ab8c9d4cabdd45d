import { t } from "@lingui/core/macro";

import type { FieldErrorCode } from "@/core/flights/flight-form";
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
