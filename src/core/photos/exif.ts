import { DateTime, type Zone } from "luxon";

import type { Flight } from "@/core/flights/flight";
import type { GeoPoint } from "@/core/geo/geo-point";
import { getDistanceKm } from "@/core/geo/great-circle";
import { toIsoInstant } from "@/core/time/local-time";
import { getZone } from "@/core/time/time-zone";
import type { PickedPhoto } from "@/services/photo-picker";

type ExifTags = PickedPhoto["exif"];
type FlightAirports = Pick<Flight, "departureAirport" | "arrivalAirport">;

const ARRIVAL_AREA_RADIUS_KM = 200;

/** iOS gives a magnitude and its hemisphere; Android gives a signed value and the hemisphere too. */
function readCoordinate(value: unknown, isNegativeHemisphere: boolean): number {
  if (typeof value !== "number") return NaN;
  return isNegativeHemisphere ? -Math.abs(value) : value;
}

export function readExifLocation(exif: ExifTags): GeoPoint | null {
  const lat = readCoordinate(exif.GPSLatitude, exif.GPSLatitudeRef === "S");
  const lon = readCoordinate(exif.GPSLongitude, exif.GPSLongitudeRef === "W");
  // Android redacts a location to 0,0.
  const isRedacted = lat === 0 && lon === 0;
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && !isRedacted ? { lat, lon } : null;
}

/** `text` is "YYYY:MM:DD HH:MM:SS". A `zone` given as text is a fixed offset, such as "UTC+01:00". */
function parseExifTime(text: unknown, zone: Zone | string): string | null {
  const isoText = String(text).replace(/^(\d{4}):(\d\d):(\d\d) /, "$1-$2-$3T");
  const dateTime = DateTime.fromISO(isoText, { zone, locale: "en-US" });
  return isoText.includes("T") && dateTime.isValid ? toIsoInstant(dateTime.toMillis()) : null;
}

/** A phone in Airplane Mode keeps the departure airport's zone until it has landed. */
function inferCameraZone(exif: ExifTags, flight: FlightAirports): Zone {
  const location = readExifLocation(exif);
  const hasArrived =
    location !== null && getDistanceKm(location, flight.arrivalAirport) < ARRIVAL_AREA_RADIUS_KM;
  return getZone((hasArrived ? flight.arrivalAirport : flight.departureAirport).tz);
}

/** The capture instant in ISO 8601. Android's picker omits the UTC offset, so it is then inferred. */
export function readExifCaptureTime(exif: ExifTags, flight: FlightAirports): string | null {
  const { DateTimeOriginal: localTime, OffsetTimeOriginal: offset } = exif;
  return (
    (typeof offset === "string" ? parseExifTime(localTime, `UTC${offset}`) : null) ??
    parseExifTime(`${exif.GPSDateStamp} ${exif.GPSTimeStamp}`, "UTC") ??
    parseExifTime(localTime, inferCameraZone(exif, flight))
  );
}
