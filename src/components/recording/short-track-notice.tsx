import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

import { Notice } from "@/components/ui/notice";
import type { Flight } from "@/core/flights/flight";
import { useFlightRoute } from "@/hooks/use-flights";
import { useRecordings } from "@/hooks/use-recording";
import { useUnits } from "@/hooks/use-settings";
import { formatTrackLength } from "@/utils/recording-text";

/** Says so when the flight's recordings are too short to be drawn as its route. */
export function ShortTrackNotice({ flight }: { flight: Flight }): ReactNode {
  const { t } = useLingui();
  const units = useUnits();
  const { source } = useFlightRoute(flight);
  const recordings = useRecordings(flight.id);
  if (flight.routeSource !== "gps" || source === "gps") return null;

  const lengthKm = Math.max(0, ...recordings.map((recording) => recording.lengthKm));
  const length = formatTrackLength(lengthKm, units);
  return (
    <Notice
      message={
        source === "publicPath"
          ? t`Only ${length} of this flight was recorded, so its distance and films use the public path.`
          : t`Only ${length} of this flight was recorded, so its distance and films use the direct route between the airports.`
      }
    />
  );
}
