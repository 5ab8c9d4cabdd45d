import { plural, t } from "@lingui/core/macro";

import { getAirportCode, type Airport } from "@/core/airports/airport";
import { getFilmTotals } from "@/core/films/timeline/film-counters";
import type { FilmFlight } from "@/core/films/timeline/film-input";
import type { FilmTimeline } from "@/core/films/timeline/film-timeline";
import { getDistanceKm } from "@/core/geo/great-circle";
import { formatDate, formatDistance, formatDuration } from "@/utils/format";

export interface Figure {
  caption: string;
  value: string;
  isNumeric: boolean;
}

/** The words of a film's opening title and closing card. */
export interface FilmText {
  /** Flight number or count, and date. */
  caption: string;
  /** Leaves out what `headline` says. */
  closingCaption: string;
  origin: string;
  /** The line under `origin`, such as "to New York". */
  destinationLine: string;
  /** The city within `destinationLine`, if it names one. */
  destination: string | null;
  /** The closing headline: airport codes to join with arrows, or a single phrase. */
  headline: string[];
  figures: Figure[];
  credits: string[];
}

const MAX_HEADLINE_CODE_COUNT = 4;

function formatFlightCount(flightCount: number): string {
  return plural(flightCount, { one: "# flight", other: "# flights" });
}

function formatDateRange(flights: readonly FilmFlight[]): string {
  const dates = flights.map((flight) => flight.date).sort();
  const [first, last] = [dates[0], dates[dates.length - 1]];
  if (first === last) return formatDate(first);
  const [firstYear, lastYear] = [first.slice(0, 4), last.slice(0, 4)];
  if (firstYear !== lastYear) return `${firstYear} – ${lastYear}`;
  const start = formatDate(first).replace(firstYear, "").trim();
  return start && last !== lastYear ? `${start} – ${formatDate(last)}` : firstYear;
}

/** Each airport in turn, with a connection counted once. */
function listStops(flights: readonly FilmFlight[]): Airport[] {
  return flights
    .flatMap((flight) => [flight.departureAirport, flight.arrivalAirport])
    .filter((airport, index, airports) => airport.id !== airports[index - 1]?.id);
}

function describeDestination(
  stops: readonly Airport[],
): Pick<FilmText, "destination" | "destinationLine"> {
  const [origin, last] = [stops[0], stops[stops.length - 1]];
  const isReturn = origin.city === last.city && getDistanceKm(origin, last) < 100;
  const [farthest] = [...stops].sort((a, b) => getDistanceKm(origin, b) - getDistanceKm(origin, a));
  const destination = isReturn ? farthest.city : last.city;
  if (!isReturn) return { destination, destinationLine: t`to ${destination}` };
  if (destination === origin.city) return { destination: null, destinationLine: t`from above` };
  return { destination, destinationLine: t`to ${destination} and back` };
}

function listFigures({ legs, units }: FilmTimeline): Figure[] {
  const { distanceKm, durationMin } = getFilmTotals(legs);
  const [aircraftName, ...otherNames] = new Set(legs.map(({ flight }) => flight.aircraftName));
  const figures: Figure[] = [];
  if (distanceKm !== null) {
    figures.push({
      caption: t`Distance`,
      value: formatDistance(distanceKm, units),
      isNumeric: true,
    });
  }
  if (durationMin !== null) {
    figures.push({ caption: t`Flight time`, value: formatDuration(durationMin), isNumeric: true });
  }
  if (aircraftName && otherNames.length === 0) {
    figures.push({ caption: t`Aircraft`, value: aircraftName, isNumeric: false });
  } else if (legs.length > 1) {
    const airportCount = new Set(listStops(legs.map((leg) => leg.flight)).map(({ id }) => id)).size;
    figures.push({ caption: t`Airports`, value: String(airportCount), isNumeric: true });
  }
  return figures;
}

function getHeadline(stops: readonly Airport[], flightCount: number): string[] {
  if (stops.length <= MAX_HEADLINE_CODE_COUNT) return stops.map(getAirportCode);
  return [formatFlightCount(flightCount)];
}

export function getFilmText(timeline: FilmTimeline): FilmText {
  const flights = timeline.legs.map((leg) => leg.flight);
  const stops = listStops(flights);
  const headline = getHeadline(stops, flights.length);
  const name = flights.length === 1 ? flights[0].flightNumber : formatFlightCount(flights.length);
  const dates = formatDateRange(flights);
  const caption = name ? `${name} · ${dates}` : dates;
  const pathCredits = new Set(flights.flatMap((flight) => flight.pathCredit ?? []));
  return {
    caption,
    closingCaption: headline[0] === name ? dates : caption,
    origin: stops[0].city,
    ...describeDestination(stops),
    headline,
    figures: listFigures(timeline),
    credits: [
      t`Imagery: NASA · Places: Natural Earth, GeoNames`,
      [...pathCredits].join(" · "),
    ].filter(Boolean),
  };
}

/** Keeps its width while it counts, unlike `formatDuration`: "0h 05m". */
export function formatRunningDuration(durationMin: number): string {
  const hours = Math.floor(Math.round(durationMin) / 60);
  const minutes = String(Math.round(durationMin) % 60).padStart(2, "0");
  return t`${hours}h ${minutes}m`;
}

export type FigureRunKind = "digits" | "separator" | "unit";

/** Splits "6,189 km" or "8h 50m": units are set smaller, and a monospaced comma would leave a gap. */
export function splitFigure(value: string): { text: string; kind: FigureRunKind }[] {
  return (value.match(/\d+|[.,]|[^\d.,]+/g) ?? []).map((text) => ({
    text,
    kind: /\d/.test(text) ? "digits" : /[.,]/.test(text) ? "separator" : "unit",
  }));
}
