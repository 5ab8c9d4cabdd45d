import type { ComponentProps, ReactNode } from "react";

import { Text } from "@/components/ui/text";
import type { FlightInput } from "@/core/flights/flight";
import { cn } from "@/utils/cn";
import { formatCityPair } from "@/utils/flight-text";

const NO_BREAK_SPACE = "\u00a0";
/** A longer name may not fit on one line, where it would break inside a word. */
const MAX_UNBROKEN_NAME_LENGTH = 13;

interface CityPairProps extends Omit<ComponentProps<typeof Text>, "children"> {
  flight: Pick<FlightInput, "departureAirport" | "arrivalAirport">;
}

/** "Frankfurt to New York" in serif. It wraps between the cities, not inside "New York". */
export function CityPair({ flight, className, ...props }: CityPairProps): ReactNode {
  let text = formatCityPair(flight);
  for (const { city } of [flight.departureAirport, flight.arrivalAirport]) {
    if (city.length > MAX_UNBROKEN_NAME_LENGTH) continue;
    text = text.replace(city, () => city.replaceAll(" ", NO_BREAK_SPACE));
  }
  return (
    <Text variant="title" className={cn("text-[20px] leading-[26px]", className)} {...props}>
      {text}
    </Text>
  );
}
