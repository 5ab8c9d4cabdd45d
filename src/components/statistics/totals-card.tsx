import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Card, Divider } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { Stat } from "@/components/ui/stat";
import { Text } from "@/components/ui/text";
import type { Statistics } from "@/core/statistics/statistics";
import { useUnits } from "@/hooks/use-settings";
import { convertDistance, formatInteger } from "@/utils/format";

import { CircuitRings } from "./circuit-rings";
import { formatEarthCircuits, listHeadlineFigures } from "./statistics-text";

export function TotalsCard({ statistics }: { statistics: Statistics }): ReactNode {
  const { t } = useLingui();
  const units = useUnits();
  const { distanceKm, earthCircuitCount, untimedFlightCount } = statistics;
  const untimedNote = plural(untimedFlightCount, {
    one: "Hours leave out # flight without times.",
    other: "Hours leave out # flights without times.",
  });
  return (
    <Section footer={untimedFlightCount > 0 ? untimedNote : undefined}>
      <Card className="gap-4 p-4">
        <View className="flex-row items-center gap-3">
          <View accessible className="flex-1">
            <Text variant="overline">{t`Distance flown`}</Text>
            <Text
              variant="display"
              className="text-[36px] leading-[46px]"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
            >
              {formatInteger(convertDistance(distanceKm, units))}
              <Text
                variant="title"
                className="text-[20px] leading-[46px] text-muted"
              >{` ${units}`}</Text>
            </Text>
            <Text className="font-sans-medium text-[15px] text-primary">
              {formatEarthCircuits(earthCircuitCount)}
            </Text>
          </View>
          <CircuitRings circuitCount={earthCircuitCount} />
        </View>
        <Divider />
        <View className="flex-row flex-wrap justify-between gap-3">
          {listHeadlineFigures(statistics).map((figure) => (
            <Stat key={figure.label} {...figure} />
          ))}
        </View>
      </Card>
    </Section>
  );
}
