import IconPlaneTilt from "@tabler/icons-react-native/IconPlaneTilt";
import type { ReactNode } from "react";

import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { formatAircraftType } from "@/core/aircraft/aircraft-type-name";
import type { FlightInput } from "@/core/flights/flight";

/** The aircraft type and the airline, whichever are known. */
export function AircraftCard({ flight }: { flight: FlightInput }): ReactNode {
  const aircraftName = flight.aircraftType && formatAircraftType(flight.aircraftType);
  const [label, detail] = [aircraftName, flight.airline].filter((text) => text !== null);
  if (!label) return null;
  return (
    <Card>
      <Row icon={IconPlaneTilt} label={label} detail={detail} />
    </Card>
  );
}
