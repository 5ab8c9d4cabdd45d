import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { getAirportCode } from "@/core/airports/airport";
import type { RankedItem } from "@/core/statistics/rankings";
import type { Statistics } from "@/core/statistics/statistics";
import { cn } from "@/utils/cn";
import { formatInteger } from "@/utils/format";

import { formatRouteCodes } from "./statistics-text";

const ROW_COUNT = 5;

interface RankingProps<Item> {
  title: string;
  ranking: readonly RankedItem<Item>[];
  getLabel: (item: Item) => string;
  getCode?: (item: Item) => string;
}

function Ranking<Item>({ title, ranking, getLabel, getCode }: RankingProps<Item>): ReactNode {
  if (ranking.length === 0) return null;
  const maxCount = ranking[0].count;
  return (
    <Section title={title}>
      <Card className="gap-3.5 p-4">
        {ranking.slice(0, ROW_COUNT).map(({ key, item, count }) => (
          <View
            key={key}
            accessible
            aria-label={`${getLabel(item)}: ${plural(count, { one: "# flight", other: "# flights" })}`}
            className="gap-1.5"
          >
            <View className="flex-row items-baseline gap-2">
              {getCode && <Text className="font-mono-medium text-[15px]">{getCode(item)}</Text>}
              <Text variant={getCode ? "footnote" : "body"} className="flex-1" numberOfLines={1}>
                {getLabel(item)}
              </Text>
              <Text className="font-mono-medium text-[15px]">{formatInteger(count)}</Text>
            </View>
            <View
              className={cn("h-1 rounded-full", count === maxCount ? "bg-primary" : "bg-muted/35")}
              style={{ width: `${(100 * count) / maxCount}%` }}
            />
          </View>
        ))}
      </Card>
    </Section>
  );
}

export function Rankings({ statistics }: { statistics: Statistics }): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <Ranking
        title={t`Top routes`}
        ranking={statistics.routes}
        getCode={formatRouteCodes}
        getLabel={(airports) => airports.map((airport) => airport.city).join(", ")}
      />
      <Ranking
        title={t`Top airports`}
        ranking={statistics.airports}
        getCode={getAirportCode}
        getLabel={(airport) => airport.city}
      />
      <Ranking title={t`Top airlines`} ranking={statistics.airlines} getLabel={String} />
      <Ranking title={t`Top aircraft`} ranking={statistics.aircraft} getLabel={String} />
    </>
  );
}
