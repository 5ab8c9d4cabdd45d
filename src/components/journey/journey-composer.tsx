import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import IconRoute from "@tabler/icons-react-native/IconRoute";
import { router, Stack } from "expo-router";
import { useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { GlobeView } from "@/components/globe/globe-view";
import { HeaderButton } from "@/components/navigation/header-button";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { getAirportCode } from "@/core/airports/airport";
import { MIN_JOURNEY_FLIGHT_COUNT } from "@/core/films/journey";
import type { Flight } from "@/core/flights/flight";
import { getRouteOutline } from "@/core/flights/read-flights";
import { useJourney } from "@/hooks/use-journey";

import { JourneyChoices } from "./journey-choices";
import { JourneyFooter } from "./journey-footer";
import { JourneyOrder } from "./journey-order";

/** The globe takes half of the height above this, which the list and the controls need. */
const RESERVED_HEIGHT = 320;

function JourneyGlobe({ legs }: { legs: readonly Flight[] }): ReactNode {
  const { height } = useWindowDimensions();
  const airports = legs.flatMap((leg) => [leg.departureAirport, leg.arrivalAirport]);
  return (
    <GlobeView
      framing={legs.length > 0 ? "routes" : "globe"}
      routes={legs.map(getRouteOutline)}
      markers={airports.map((airport) => ({
        lat: airport.lat,
        lon: airport.lon,
        label: getAirportCode(airport),
      }))}
      isInteractive
      accessibilityLabel={plural(legs.length, {
        0: "Globe",
        one: "Globe showing the chosen flight",
        other: "Globe showing the # chosen flights",
      })}
      style={{ height: Math.round((height - RESERVED_HEIGHT) / 2) }}
    />
  );
}

function TooFewFlights({ pastFlightCount }: { pastFlightCount: number }): ReactNode {
  const { t } = useLingui();
  return (
    <EmptyState
      icon={IconRoute}
      title={t`A journey needs two flights`}
      message={
        pastFlightCount === 0
          ? t`Add the flights of a past trip, then join up to 20 of them into one film.`
          : t`You have one past flight. Add another, such as the way home, and join them into one film.`
      }
      className="flex-1 pb-24"
    >
      <Button label={t`Add a flight`} icon={IconPlus} onPress={() => router.navigate("/add")} />
    </EmptyState>
  );
}

export function JourneyComposer({ preselectedIds }: { preselectedIds: string[] }): ReactNode {
  const { t } = useLingui();
  const journey = useJourney(preselectedIds);
  const { pastFlights, legs, setLegs } = journey;
  const [step, setStep] = useState<"choose" | "order">(legs.length > 1 ? "order" : "choose");
  const [isSearchFocused, setIsSearchFocused] = useState(false);

  function clearLegs(): void {
    setLegs([]);
    setStep("choose");
  }

  const header = (
    <Stack.Screen
      options={{
        title: t`Journey`,
        // A full-screen back swipe would compete with dragging the globe.
        fullScreenGestureEnabled: false,
        // Not `false`, for which the native header mounts an empty item.
        headerRight: () =>
          legs.length > 0 ? <HeaderButton label={t`Clear`} onPress={clearLegs} /> : null,
      }}
    />
  );
  if (pastFlights.length < MIN_JOURNEY_FLIGHT_COUNT) {
    return (
      <>
        {header}
        <TooFewFlights pastFlightCount={pastFlights.length} />
      </>
    );
  }

  return (
    <View className="flex-1">
      {header}
      {/* The keyboard would otherwise cover the search results. */}
      {!isSearchFocused && <JourneyGlobe legs={legs} />}
      <SegmentedControl
        label={t`Step`}
        options={[
          { value: "choose", label: t`Choose flights` },
          { value: "order", label: t`Set order` },
        ]}
        value={step}
        onChange={(newStep) => {
          setIsSearchFocused(false);
          setStep(newStep);
        }}
        className="mx-4 mt-1 mb-3"
      />
      <View className="flex-1">
        {step === "choose" ? (
          <JourneyChoices journey={journey} onSearchFocusChange={setIsSearchFocused} />
        ) : (
          <JourneyOrder journey={journey} />
        )}
      </View>
      <JourneyFooter legs={legs} />
    </View>
  );
}
