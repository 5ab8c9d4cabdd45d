import IconArrowRight from "@tabler/icons-react-native/IconArrowRight";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { getAirportCode, type Airport } from "@/core/airports/airport";
import type { FlightInput } from "@/core/flights/flight";
import { getTimetable, type TimetableTime } from "@/core/flights/timetable";
import { useUses24HourClock } from "@/hooks/use-settings";
import { formatNumberAndDate } from "@/utils/flight-text";
import { formatClockTime, formatDayOffset } from "@/utils/format";

import { CityPair } from "./city-pair";

function CodeAndTime({
  airport,
  time,
}: {
  airport: Airport;
  time: TimetableTime | null;
}): ReactNode {
  const uses24HourClock = useUses24HourClock();
  return (
    <Text variant="mono" className="text-[14px]">
      <Text variant="mono" className="font-mono-medium text-[14px]">
        {getAirportCode(airport)}
      </Text>
      {time && (
        <Text variant="mono" className="text-[14px] text-muted">
          {` ${formatClockTime(time.time, uses24HourClock)}`}
          <Text variant="mono" className="text-[12px] text-primary">
            {formatDayOffset(time.dayOffset)}
          </Text>
        </Text>
      )}
    </Text>
  );
}

interface FlightSummaryProps {
  flight: FlightInput;
  /** Shown at the end of the first line. */
  badge?: ReactNode;
}

/** Number and date, the city pair, and both codes with their local times. */
export function FlightSummary({ flight, badge }: FlightSummaryProps): ReactNode {
  const { departure, arrival } = getTimetable(flight);
  return (
    <View className="flex-1 gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text variant="mono" className="text-[12px] text-muted">
          {formatNumberAndDate(flight)}
        </Text>
        {badge}
      </View>
      <CityPair flight={flight} numberOfLines={2} />
      <View className="flex-row flex-wrap items-center gap-x-2">
        <CodeAndTime airport={flight.departureAirport} time={departure.current} />
        <Icon icon={IconArrowRight} size={14} color="muted" />
        <CodeAndTime airport={flight.arrivalAirport} time={arrival.current} />
      </View>
    </View>
  );
}
