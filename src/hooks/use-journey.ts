import { useState } from "react";

import {
  findJourneyLegs,
  listPastFlights,
  sortChronologically,
  toggleJourneyLeg,
} from "@/core/films/journey";
import type { Flight } from "@/core/flights/flight";

import { useFlights } from "./use-flights";
import { useServices } from "./use-services";

export interface Journey {
  /** Newest first. */
  pastFlights: Flight[];
  /** The selection, in the film's order. */
  legs: Flight[];
  setLegs: (legs: readonly Flight[]) => void;
  toggleLeg: (flight: Flight) => void;
}

export function useJourney(preselectedIds: readonly string[]): Journey {
  const { clock } = useServices();
  const [openedAt] = useState(() => clock.now());
  const pastFlights = listPastFlights(useFlights(), openedAt);
  // Ids, not flights, so that an edit or a deletion elsewhere shows here.
  const [legIds, setLegIds] = useState(() =>
    sortChronologically(findJourneyLegs(pastFlights, preselectedIds)).map((leg) => leg.id),
  );
  const legs = findJourneyLegs(pastFlights, legIds);

  function setLegs(newLegs: readonly Flight[]): void {
    setLegIds(newLegs.map((leg) => leg.id));
  }

  return {
    pastFlights,
    legs,
    setLegs,
    toggleLeg: (flight) => setLegs(toggleJourneyLeg(legs, flight)),
  };
}
