import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { PressableArea } from "@/components/ui/pressable-area";
import { Stat } from "@/components/ui/stat";
import type { FlightTotals } from "@/core/flights/flight-list";
import { useUnits } from "@/hooks/use-settings";
import { convertDistance, formatInteger } from "@/utils/format";

export function HomeTotals({ totals }: { totals: FlightTotals }): ReactNode {
  const { t } = useLingui();
  const units = useUnits();
  const hourCount = Math.round(totals.durationMin / 60);
  const stats = [
    {
      value: totals.flightCount,
      label: plural(totals.flightCount, { one: "Flight", other: "Flights" }),
    },
    {
      value: convertDistance(totals.distanceKm, units),
      label: units === "km" ? t`Kilometres` : t`Miles`,
    },
    { value: hourCount, label: plural(hourCount, { one: "Hour", other: "Hours" }) },
  ].map(({ value, label }) => ({ value: formatInteger(value), label }));
  const summary = stats.map(({ value, label }) => `${value} ${label}`).join(", ");

  return (
    <PressableArea
      aria-label={t`Statistics: ${summary}`}
      onPress={() => router.navigate("/statistics")}
      className="mx-4"
    >
      <Card className="flex-row items-center gap-3 py-3 pr-3 pl-4">
        {stats.map((stat) => (
          <Stat key={stat.label} {...stat} className="shrink grow" />
        ))}
        <Icon icon={IconChevronRight} size={18} color="muted" />
      </Card>
    </PressableArea>
  );
}
