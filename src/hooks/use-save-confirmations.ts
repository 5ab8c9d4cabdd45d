import { useLingui } from "@lingui/react/macro";

import { getDurationMin, type Flight, type FlightInput } from "@/core/flights/flight";
import { hasDuplicateFlight, isSameLeg, willDropPublicPath } from "@/core/flights/save-flight";
import { LONGEST_PLAUSIBLE_DURATION_MIN } from "@/core/flights/schedule";
import { formatDuration } from "@/utils/format";

import { useConfirmation, type ConfirmationRequest } from "./use-confirmation";
import { useServices } from "./use-services";

/** Asks about everything unusual in a flight. Resolves to whether it should be saved. */
export function useSaveConfirmations(): (
  input: FlightInput,
  original?: Flight,
) => Promise<boolean> {
  const { t } = useLingui();
  const { database } = useServices();
  const confirm = useConfirmation();

  function listQuestions(input: FlightInput, original?: Flight): ConfirmationRequest[] {
    const durationMin = getDurationMin(input) ?? 0;
    const duration = formatDuration(durationMin);
    const isNewLeg = !original || !isSameLeg(original, input);
    const hasNewIdentity = isNewLeg || original.flightNumber !== input.flightNumber;
    const confirmLabel = t`Save anyway`;
    return [
      isNewLeg &&
        input.departureAirport.id === input.arrivalAirport.id && {
          title: t`Same airport at both ends?`,
          message: t`That’s right for a sightseeing flight or one that turned back.`,
          confirmLabel,
        },
      durationMin > LONGEST_PLAUSIBLE_DURATION_MIN &&
        durationMin !== original?.durationMin && {
          title: t`Did this flight take ${duration}?`,
          message: t`That’s more than a day. Check the arrival day.`,
          confirmLabel,
        },
      hasNewIdentity &&
        hasDuplicateFlight(database, input, original?.id) && {
          title: t`Already in your log`,
          message: t`You have a flight with the same number, date and airports.`,
          confirmLabel,
        },
      original !== undefined &&
        willDropPublicPath(database, original, input) && {
          title: t`Remove the public path?`,
          message: t`The saved path belongs to the old date and airports. Recordings are kept.`,
          confirmLabel: t`Remove and save`,
          isDestructive: true,
        },
    ].filter((question) => question !== false);
  }

  return async (input, original) => {
    for (const question of listQuestions(input, original)) {
      if (!(await confirm(question))) return false;
    }
    return true;
  };
}
