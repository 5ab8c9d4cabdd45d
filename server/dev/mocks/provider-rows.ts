import { getAirport } from "../fakes/simulate-flight.ts";

interface MovementOptions {
  code: string;
  /** Times are UTC, as `2025-03-02 09:55`. */
  scheduled?: string;
  revised?: string;
  runway?: string;
}

export interface ProviderRowOptions {
  number?: string;
  status?: string;
  callSign?: string;
  modeS?: string;
  departure?: MovementOptions;
  arrival?: MovementOptions;
}

function createTime(time: string | undefined): object | undefined {
  return time === undefined ? undefined : { utc: `${time}Z` };
}

function createMovement({ code, scheduled, revised, runway }: MovementOptions): object {
  const { iata, icao, name, city, country, lat, lon, tz } = getAirport(code);
  return {
    airport: {
      icao,
      iata,
      name,
      municipalityName: city,
      location: { lat, lon },
      countryCode: country,
      timeZone: tz,
    },
    scheduledTime: createTime(scheduled),
    revisedTime: createTime(revised),
    runwayTime: createTime(runway),
    quality: ["Basic"],
  };
}

/** A row in AeroDataBox's format. By default LH400 on 2025-03-02, before departure. */
export function createProviderRow({
  number = "LH 400",
  status = "Expected",
  callSign = "DLH400",
  modeS = "3C4B21",
  departure = { code: "FRA", scheduled: "2025-03-02 09:55" },
  arrival = { code: "JFK", scheduled: "2025-03-02 18:45" },
}: ProviderRowOptions = {}): Record<string, unknown> {
  return {
    number,
    status,
    callSign,
    codeshareStatus: "IsOperator",
    isCargo: false,
    departure: createMovement(departure),
    arrival: createMovement(arrival),
    aircraft: { modeS, model: "Boeing 747-8" },
    airline: { name: "Lufthansa", iata: "LH", icao: "DLH" },
  };
}
