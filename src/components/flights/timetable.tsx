import { useLingui } from "@lingui/react/macro";
import IconPlane from "@tabler/icons-react-native/IconPlane";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Card, Divider } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { getAirportCode, type Airport } from "@/core/airports/airport";
import { getTimetable, type TimetableEntry, type TimetableFlight } from "@/core/flights/timetable";
import { useUnits, useUses24HourClock } from "@/hooks/use-settings";
import { formatDurationAndDistance } from "@/utils/flight-text";
import { formatClockTime, formatDayOffset } from "@/utils/format";

const LARGE_TEXT_SCALE = 1.2;

/** Sets AM or PM smaller than the digits. */
function LargeTime({ time }: { time: string }): ReactNode {
  const [digits, dayPeriod] = formatClockTime(time, useUses24HourClock()).split(" ");
  return (
    <Text
      variant="figure"
      className="font-mono text-[28px] leading-[38px]"
      maxFontSizeMultiplier={LARGE_TEXT_SCALE}
    >
      {digits}
      {dayPeriod && (
        <Text
          variant="mono"
          className="text-[15px] leading-[38px]"
          maxFontSizeMultiplier={LARGE_TEXT_SCALE}
        >{` ${dayPeriod}`}</Text>
      )}
    </Text>
  );
}

function TimetableRow({ airport, entry }: { airport: Airport; entry: TimetableEntry }): ReactNode {
  const { t } = useLingui();
  const uses24HourClock = useUses24HourClock();
  const { current, superseded } = entry;
  const scheduledTime = superseded && formatClockTime(superseded.time, uses24HourClock);
  return (
    <View accessible>
      <View className="flex-row items-start">
        <Text
          variant="figure"
          className="flex-1 text-[32px] leading-[38px]"
          maxFontSizeMultiplier={LARGE_TEXT_SCALE}
        >
          {getAirportCode(airport)}
        </Text>
        {current && <LargeTime time={current.time} />}
        {current && current.dayOffset !== 0 && (
          <Text variant="mono" className="mt-1 ml-0.5 font-mono-medium text-primary">
            {formatDayOffset(current.dayOffset)}
          </Text>
        )}
      </View>
      <View className="flex-row gap-3">
        <Text variant="footnote" className="flex-1" numberOfLines={2}>
          {airport.name}
        </Text>
        {scheduledTime && (
          <Text
            variant="mono"
            className="text-[14px] text-muted line-through"
            aria-label={t`scheduled ${scheduledTime}`}
          >
            {scheduledTime}
          </Text>
        )}
      </View>
    </View>
  );
}

interface TimetableProps {
  flight: TimetableFlight;
  durationMin: number | null;
  distanceKm: number;
}

export function Timetable({ flight, durationMin, distanceKm }: TimetableProps): ReactNode {
  const { t } = useLingui();
  const units = useUnits();
  const { departure, arrival } = getTimetable(flight);
  const planned = flight.plannedArrivalAirport;
  const plannedAirport = planned && `${planned.city} (${getAirportCode(planned)})`;
  return (
    <Card className="gap-3 p-4">
      <TimetableRow airport={flight.departureAirport} entry={departure} />
      <View className="flex-row items-center gap-2">
        <Icon icon={IconPlane} size={16} color="primary" />
        <Text variant="mono" className="shrink">
          {formatDurationAndDistance(durationMin, distanceKm, units)}
        </Text>
        <Divider className="ml-1 flex-1" />
      </View>
      <TimetableRow airport={flight.arrivalAirport} entry={arrival} />
      {plannedAirport && (
        <Text
          variant="footnote"
          className="text-primary"
        >{t`Diverted on the way to ${plannedAirport}`}</Text>
      )}
    </Card>
  );
}
