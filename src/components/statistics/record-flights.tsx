import { useLingui } from "@lingui/react/macro";
import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { CityPair } from "@/components/flights/city-pair";
import { RowGroup } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { PressableArea } from "@/components/ui/pressable-area";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { Flight } from "@/core/flights/flight";
import type { Statistics } from "@/core/statistics/statistics";
import { useUnits } from "@/hooks/use-settings";
import { formatDurationAndDistance } from "@/utils/flight-text";
import { formatDate } from "@/utils/format";

function RecordFlight({ label, flight }: { label: string; flight: Flight }): ReactNode {
  const units = useUnits();
  return (
    <PressableArea
      className="flex-row items-center gap-3 px-4 py-3"
      onPress={() => router.navigate(`/flights/${flight.id}`)}
    >
      <View className="flex-1 gap-0.5">
        <Text variant="caption">{`${label} · ${formatDate(flight.date)}`}</Text>
        <CityPair flight={flight} />
        <Text variant="mono" className="text-primary">
          {formatDurationAndDistance(flight.durationMin, flight.distanceKm, units)}
        </Text>
      </View>
      <Icon icon={IconChevronRight} size={18} color="muted" />
    </PressableArea>
  );
}

export function RecordFlights({ statistics }: { statistics: Statistics }): ReactNode {
  const { t } = useLingui();
  const { longestFlight, shortestFlight } = statistics;
  if (!longestFlight || !shortestFlight) return null;
  return (
    <Section title={t`Records`}>
      <RowGroup>
        <RecordFlight label={t`Longest flight`} flight={longestFlight} />
        {shortestFlight !== longestFlight && (
          <RecordFlight label={t`Shortest flight`} flight={shortestFlight} />
        )}
      </RowGroup>
    </Section>
  );
}
