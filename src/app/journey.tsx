import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { JourneyComposer } from "@/components/journey/journey-composer";
import { parseFlightIds } from "@/core/films/film-flights";

export default function JourneyRoute(): ReactNode {
  const { flightIds } = useLocalSearchParams<{ flightIds?: string }>();
  return <JourneyComposer preselectedIds={parseFlightIds(flightIds)} />;
}
