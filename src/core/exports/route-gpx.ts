import { getAirportCode, type Airport } from "@/core/airports/airport";
import type { Flight } from "@/core/flights/flight";
import { getFlightRoute } from "@/core/flights/read-flights";
import type { GeoPoint, TrackPoint } from "@/core/geo/geo-point";
import { interpolateGreatCircle } from "@/core/geo/great-circle";
import { readLongestTrack } from "@/core/recording/recorded-track";
import { toIsoInstant } from "@/core/time/local-time";
import type { Database } from "@/db/database";
import { selectPublicPath } from "@/db/queries/public-paths";

/** Map apps join points with straight lines, so a great circle needs many. */
const GREAT_CIRCLE_STEP_KM = 50;

function escapeXml(text: string): string {
  return text
    .replace(/\p{Cc}/gu, " ")
    .replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function formatPoint(tag: string, { lat, lon }: GeoPoint, content: string = ""): string {
  // GPX allows longitudes from -180 up to, but not including, 180.
  const lonText = lon.toFixed(6).replace(/^180\./, "-180.");
  return `<${tag} lat="${lat.toFixed(6)}" lon="${lonText}">${content}</${tag}>`;
}

function formatWaypoint(airport: Airport): string {
  const code = escapeXml(getAirportCode(airport));
  return formatPoint("wpt", airport, `<name>${code}</name><desc>${escapeXml(airport.name)}</desc>`);
}

function formatTrack(name: string, track: readonly TrackPoint[]): string[] {
  const points = track.map((point) => {
    const elevation = point.altM === null ? "" : `<ele>${point.altM.toFixed(1)}</ele>`;
    const time = point.t === null ? "" : `<time>${toIsoInstant(point.t)}</time>`;
    return formatPoint("trkpt", point, elevation + time);
  });
  return [`<trk><name>${name}</name><trkseg>`, ...points, "</trkseg></trk>"];
}

function formatGreatCircle(name: string, flight: Flight): string[] {
  const { departureAirport, arrivalAirport, distanceKm } = flight;
  const stepCount = Math.max(1, Math.ceil(distanceKm / GREAT_CIRCLE_STEP_KM));
  const points = Array.from({ length: stepCount + 1 }, (_, index) =>
    interpolateGreatCircle(departureAirport, arrivalAirport, index / stepCount),
  );
  return [
    `<rte><name>${name}</name>`,
    ...points.map((point) => formatPoint("rtept", point)),
    "</rte>",
  ];
}

/** "2025-03-02 LH400 FRA-JFK". */
export function getRouteName(flight: Flight): string {
  const codes = [flight.departureAirport, flight.arrivalAirport].map(getAirportCode).join("-");
  return [flight.date, flight.flightNumber, codes].filter(Boolean).join(" ");
}

function formatRoute(database: Database, flight: Flight): string[] {
  const name = escapeXml(getRouteName(flight));
  switch (getFlightRoute(database, flight).source) {
    case "gps":
      return formatTrack(name, readLongestTrack(database, flight.id));
    case "publicPath":
      return formatTrack(name, selectPublicPath(database, flight.id));
    case "greatCircle":
      return formatGreatCircle(name, flight);
    case "none":
      return [];
  }
}

/** GPX 1.1: observed points as a track at full resolution, or else the great circle as a route. */
export function formatRouteGpx(database: Database, flight: Flight): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Overwing" xmlns="http://www.topografix.com/GPX/1/1">',
    formatWaypoint(flight.departureAirport),
    formatWaypoint(flight.arrivalAirport),
    ...formatRoute(database, flight),
    "</gpx>\n",
  ].join("\n");
}
