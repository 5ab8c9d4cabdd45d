import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "@/components/ui/text";
import type { FlightListItem } from "@/core/flights/flight-list";
import { useDeleteFlight } from "@/hooks/use-delete-flight";
import { useFlightThumbnails } from "@/hooks/use-flights";

import { FlightRow } from "./flight-row";

/** Keeps the last row clear of the floating Add button. */
const BOTTOM_CLEARANCE = 88;

function SectionHeading({
  section,
  flightCount,
}: {
  section: string;
  flightCount: number;
}): ReactNode {
  const { t } = useLingui();
  const titles: Record<string, string> = { inProgress: t`In the air`, upcoming: t`Upcoming` };
  return (
    <View className="flex-row items-baseline justify-between px-5 pt-5 pb-2">
      <Text variant="headline" role="heading">
        {titles[section] ?? section}
      </Text>
      <Text variant="caption">{plural(flightCount, { one: "# flight", other: "# flights" })}</Text>
    </View>
  );
}

interface FlightListProps {
  items: FlightListItem[];
  header?: ReactElement;
  emptyState: ReactElement;
}

export function FlightList({ items, header, emptyState }: FlightListProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const thumbnails = useFlightThumbnails();
  const deleteFlight = useDeleteFlight();
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => (item.type === "flight" ? item.flight.id : item.section)}
      getItemType={(item) => item.type}
      renderItem={({ item }) =>
        item.type === "heading" ? (
          <SectionHeading section={item.section} flightCount={item.flightCount} />
        ) : (
          <FlightRow
            flight={item.flight}
            thumbnailPath={thumbnails[item.flight.id]}
            isInProgress={item.section === "inProgress"}
            onDelete={deleteFlight}
          />
        )
      }
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: bottom + (items.length > 0 ? BOTTOM_CLEARANCE : 0) }}
    />
  );
}
