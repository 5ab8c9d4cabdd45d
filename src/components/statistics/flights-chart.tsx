import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { Statistics } from "@/core/statistics/statistics";
import { cn } from "@/utils/cn";
import { formatDate } from "@/utils/format";

const BAR_HEIGHT = 104;
const MIN_BAR_HEIGHT = 3;
/** With more bars than this, only the tallest shows its count. */
const MAX_COUNTED_BAR_COUNT = 12;
const MAX_YEAR_LABEL_COUNT = 7;

/** Centred on its bar, and wider than a thin one. */
function BarLabel({ text, className }: { text: string; className?: string }): ReactNode {
  return (
    <Text
      variant="mono"
      className={cn("w-12 text-center text-[11px] text-muted", className)}
      maxFontSizeMultiplier={1.1}
    >
      {text}
    </Text>
  );
}

export function FlightsChart({ statistics }: { statistics: Statistics }): ReactNode {
  const { t } = useLingui();
  const { year, periodCounts } = statistics;
  const counts = periodCounts.map(({ flightCount }) => flightCount);
  const maxCount = Math.max(1, ...counts);
  const peakIndex = counts.lastIndexOf(maxCount);
  const isDense = counts.length > MAX_COUNTED_BAR_COUNT;
  const labelStep = year === null ? Math.ceil(counts.length / MAX_YEAR_LABEL_COUNT) : 1;
  const undatedCount = counts.reduce((rest, count) => rest - count, statistics.flightCount);
  const undatedNote = plural(undatedCount, {
    one: "# flight has no month.",
    other: "# flights have no month.",
  });
  const title = year === null ? t`Flights by year` : t`Flights by month`;
  const description = periodCounts
    .filter(({ flightCount }) => flightCount > 0)
    .map(({ period, flightCount }) => `${formatDate(period)}: ${flightCount}`)
    .join(", ");

  return (
    <Section title={title} footer={undatedCount > 0 ? undatedNote : undefined}>
      <Card
        accessible
        role="img"
        aria-label={`${title}. ${description}`}
        className={cn("flex-row items-end px-4 pt-4 pb-3", isDense && "px-6")}
      >
        {periodCounts.map(({ period, flightCount }, index) => {
          const showsCount = flightCount > 0 && (!isDense || index === peakIndex);
          const showsPeriod = (counts.length - 1 - index) % labelStep === 0;
          const periodLabel = year === null ? period : formatDate(period).charAt(0);
          return (
            <View key={period} className="min-w-0 flex-1 items-center">
              {showsCount && <BarLabel text={String(flightCount)} className="text-foreground" />}
              <View
                className={cn(
                  "w-3/4 max-w-9 rounded-t-[4px] bg-muted/35",
                  flightCount === maxCount && "bg-primary",
                  flightCount === 0 && "bg-raised",
                )}
                style={{ height: Math.max(MIN_BAR_HEIGHT, (BAR_HEIGHT * flightCount) / maxCount) }}
              />
              <View className="h-6 justify-end">
                {showsPeriod && <BarLabel text={periodLabel} />}
              </View>
            </View>
          );
        })}
      </Card>
    </Section>
  );
}
