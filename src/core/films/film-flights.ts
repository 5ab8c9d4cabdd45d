import { AIRCRAFT_MODEL_NAMES, type AircraftModelId } from "@/core/aircraft/aircraft-model";
import { formatAircraftType } from "@/core/aircraft/aircraft-type-name";
import { selectAircraftModel } from "@/core/aircraft/match-aircraft-model";
import { getArrivalInstant, getDepartureInstant, type Flight } from "@/core/flights/flight";
import { findFlight, getFlightRoute } from "@/core/flights/read-flights";
import { getPathCredit } from "@/core/lookup/attributions";
import { getPhotoLocation, listPhotos } from "@/core/photos/photo";
import type { Database } from "@/db/database";
import { updateFlightRecord } from "@/db/queries/flights";

import type { FilmFlight } from "./timeline/film-input";

function parseInstant(instant: string | null): number | null {
  return instant === null ? null : Date.parse(instant);
}

/** A model that was only guessed from the distance is drawn but not named. */
function getAircraftName(flight: Flight): string | null {
  if (flight.aircraftType) return formatAircraftType(flight.aircraftType);
  return flight.aircraftModelId ? AIRCRAFT_MODEL_NAMES[selectAircraftModel(flight)] : null;
}

function toFilmFlight(database: Database, flight: Flight): FilmFlight {
  const route = getFlightRoute(database, flight);
  return {
    id: flight.id,
    departureAirport: flight.departureAirport,
    arrivalAirport: flight.arrivalAirport,
    route: route.source === "none" ? [] : route.vertices,
    date: flight.date,
    departureTime: parseInstant(getDepartureInstant(flight)),
    arrivalTime: parseInstant(getArrivalInstant(flight)),
    durationMin: flight.durationMin,
    distanceKm: flight.distanceKm,
    flightNumber: flight.flightNumber,
    aircraftModelId: selectAircraftModel(flight),
    aircraftName: getAircraftName(flight),
    photos: listPhotos(database, flight.id).map((photo) => ({
      id: photo.id,
      takenAt: parseInstant(photo.takenAt),
      location: getPhotoLocation(photo),
    })),
    pathCredit: route.source === "publicPath" ? getPathCredit(database) : null,
  };
}

/** The ids of a comma-separated route parameter, each once. */
export function parseFlightIds(parameter: string = ""): string[] {
  return [...new Set(parameter.split(",").filter(Boolean))];
}

/** In the order of `flightIds`. Null if one of them does not exist. */
export function findFlights(database: Database, flightIds: readonly string[]): Flight[] | null {
  const flights = flightIds.map((flightId) => findFlight(database, flightId));
  return flights.every((flight) => flight !== null) ? flights : null;
}

/** What the renderer needs of each flight. Null if one of them does not exist. */
export function findFilmFlights(
  database: Database,
  flightIds: readonly string[],
): FilmFlight[] | null {
  return findFlights(database, flightIds)?.map((flight) => toFilmFlight(database, flight)) ?? null;
}

export function saveAircraftModel(
  database: Database,
  flightId: string,
  aircraftModelId: AircraftModelId,
): void {
  updateFlightRecord(database, flightId, { aircraftModelId });
}
