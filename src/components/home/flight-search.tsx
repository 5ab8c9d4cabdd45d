import { useLingui } from "@lingui/react/macro";
import IconSearch from "@tabler/icons-react-native/IconSearch";
import { useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CancelButton } from "@/components/navigation/header-button";
import { EmptyState } from "@/components/ui/empty-state";
import { SearchField } from "@/components/ui/search-field";
import { createFlightSearch } from "@/core/flights/flight-list";
import { useFlightList } from "@/hooks/use-flight-list";
import { useFlights } from "@/hooks/use-flights";

import { FlightList } from "./flight-list";

export function FlightSearch(): ReactNode {
  const { t } = useLingui();
  const { top } = useSafeAreaInsets();
  const flights = useFlights();
  const searchFlights = useMemo(() => createFlightSearch(flights), [flights]);
  const [query, setQuery] = useState("");
  const { items } = useFlightList(searchFlights(query));
  return (
    <View className="flex-1" style={{ paddingTop: top + 8 }}>
      <View className="flex-row items-center gap-1 pr-1 pb-1 pl-4">
        <View className="flex-1">
          <SearchField
            autoFocus
            label={t`Search flights`}
            placeholder={t`City, airline, number, year`}
            value={query}
            onChangeText={setQuery}
          />
        </View>
        <CancelButton />
      </View>
      <FlightList
        items={items}
        emptyState={
          <EmptyState
            icon={IconSearch}
            title={t`No matching flights`}
            message={t`Try a city, an airport code, an airline, a flight number or a year.`}
            className="pt-12"
          />
        }
      />
    </View>
  );
}
