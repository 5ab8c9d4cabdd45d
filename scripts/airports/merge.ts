import { find as findTimeZones } from "geo-tz/all";

import type { Airport } from "@/core/airports/airport";
import type { AirportStatus } from "@/core/airports/airport-table";
import { foldText } from "@/core/airports/fold-text";
import type { GeoPoint } from "@/core/geo/geo-point";
import { getDistanceKm } from "@/core/geo/great-circle";

import { toDisplayName } from "../lib/display-name";
import type { CodeRecord, OpenTravelRecord, OurAirportsRecord } from "./sources";

export interface MergedAirport extends Airport {
  status: AirportStatus;
  /** The OurAirports type, such as "large_airport". */
  type: string;
  runwayLengthFt: number;
  formerCodes: string[];
  /** Other names that a search should match. */
  keywords: string[];
}

/** Two sources that share a code but lie further apart describe different airports. */
const MAX_JOIN_DISTANCE_KM = 25;
/** Records without a shared code describe one airfield when they lie this close. */
const MAX_AIRFIELD_DISTANCE_KM = 3;
const ICAO_PATTERN = /^[A-Z]{4}$/;

function joinRecord<Source extends GeoPoint>(
  record: OurAirportsRecord,
  recordsByIata: Map<string, Source>,
): Source | undefined {
  const candidate = record.iata ? recordsByIata.get(record.iata) : undefined;
  return candidate && getDistanceKm(record, candidate) <= MAX_JOIN_DISTANCE_KM
    ? candidate
    : undefined;
}

function findAirfield(
  records: OurAirportsRecord[],
  point: GeoPoint,
): OurAirportsRecord | undefined {
  return records
    .filter((record) => Math.abs(record.lat - point.lat) < 0.1 && record.type !== "heliport")
    .filter((record) => getDistanceKm(record, point) <= MAX_AIRFIELD_DISTANCE_KM)
    .sort((a, b) => getDistanceKm(a, point) - getDistanceKm(b, point))[0];
}

/** OurAirports gives the municipality around the runway; Open Travel Data gives the served city. */
function getCityNames(record: OurAirportsRecord, openTravel?: OpenTravelRecord): string[] {
  const municipality = record.city?.split(/[(,/]/)[0].trim();
  const servedCity = openTravel?.city.replace(/ Island$/, "").split(/[(,/]/)[0];
  const cityNames = [servedCity, municipality].filter((name): name is string => Boolean(name));
  if (cityNames.length === 0) return [record.name.replace(/ (Air|Heli|Seaplane).*$/, "")];
  const cityInName = cityNames.find((name) => foldText(record.name).includes(foldText(name)));
  return cityInName ? [cityInName, ...cityNames] : cityNames;
}

function getTimeZone(record: OurAirportsRecord): string {
  // Xinjiang has a zone of its own, but its airports publish Beijing time.
  return record.country === "CN" ? "Asia/Shanghai" : findTimeZones(record.lat, record.lon)[0];
}

function getStatus(record: OurAirportsRecord, codeRecord?: CodeRecord): AirportStatus {
  if (record.type === "closed") return "closed";
  const isScheduled = codeRecord?.isScheduled ?? record.type === "large_airport";
  return isScheduled ? "scheduled" : "unscheduled";
}

function mergeRecord(
  record: OurAirportsRecord,
  openTravel?: OpenTravelRecord,
  codeRecord?: CodeRecord,
): MergedAirport {
  const icaoCodes = [record.gpsCode ?? "", record.ident, codeRecord?.icao ?? ""];
  const [icao = null, ...formerCodes] = new Set(
    icaoCodes.filter((code) => ICAO_PATTERN.test(code)),
  );
  const [city, ...otherCityNames] = getCityNames(record, openTravel);
  return {
    id: record.ident,
    iata: record.iata,
    icao,
    name: toDisplayName(record.name, record.country),
    city: toDisplayName(city, record.country),
    country: record.country,
    lat: Number(record.lat.toFixed(4)),
    lon: Number(record.lon.toFixed(4)),
    tz: getTimeZone(record),
    status: getStatus(record, codeRecord),
    type: record.type,
    runwayLengthFt: record.runwayLengthFt ?? 0,
    formerCodes,
    keywords: otherCityNames,
  };
}

/** Every airport with an IATA code in either source, and medium and large ones without. */
export function mergeAirports(
  ourAirports: OurAirportsRecord[],
  openTravelRecords: Map<string, OpenTravelRecord>,
  codeRecords: Map<string, CodeRecord>,
): MergedAirport[] {
  const airportsById = new Map<string, MergedAirport>();
  function addRecord(record: OurAirportsRecord): void {
    const openTravel = joinRecord(record, openTravelRecords);
    const airport = mergeRecord(record, openTravel, joinRecord(record, codeRecords));
    if (airport.iata || airport.icao) airportsById.set(airport.id, airport);
  }

  for (const record of ourAirports) {
    if (record.iata || ["large_airport", "medium_airport"].includes(record.type)) addRecord(record);
  }

  // OurAirports removes a code when an airport closes or is renamed; Open Travel Data keeps it.
  const currentCodes = new Set(ourAirports.map((record) => record.iata));
  for (const openTravel of openTravelRecords.values()) {
    const { iata } = openTravel;
    if (currentCodes.has(iata)) continue;
    const airfield = findAirfield(ourAirports, openTravel);
    const airport = airfield && airportsById.get(airfield.ident);
    if (airport?.iata) {
      airport.formerCodes.push(iata);
    } else if (airfield) {
      addRecord({ ...airfield, iata });
    } else {
      const ident = `IATA-${iata}`;
      addRecord({ ...openTravel, ident, gpsCode: null, type: "small_airport", runwayLengthFt: 0 });
    }
  }
  return [...airportsById.values()];
}
