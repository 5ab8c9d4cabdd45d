import fc from "fast-check";
import Papa from "papaparse";
import { expect, test } from "vitest";

import { loadAirportTable, toAirport } from "@/core/airports/airport-table";
import type { Flight, FlightInput } from "@/core/flights/flight";
import { listFlights } from "@/core/flights/read-flights";
import { createFlight } from "@/core/flights/save-flight";
import { importFlights } from "@/core/imports/import-flights";
import { runStepsSync } from "@/core/steps";
import { toIsoInstant, toLocalTime } from "@/core/time/local-time";
import { buildSampleFlight, getSampleAirport } from "@dev/sample-flights";
import { parseLogText } from "@test/flight-logs";
import { createTestServices } from "@test/services";

import { formatFlightsCsv } from "./flights-csv";

const airports = fc.oneof(
  fc.constantFrom(...["IST", "LTBA", "SXF", "BER", "TXL", "KIV"].map(getSampleAirport)),
  fc
    .nat(loadAirportTable().rows.length - 1)
    .map((index) => toAirport(loadAirportTable().rows[index])),
);
const texts = fc.option(
  fc
    .string({ unit: fc.constantFrom(..."aZ9 é✈,;\"'=+-@") })
    .map((text) => text.replace(/ +/g, " ").trim() || null),
);
const flightInputs = fc
  .record({
    departureAirport: airports,
    arrivalAirport: airports,
    plannedAirport: fc.option(airports, { freq: 2 }),
    departureMin: fc.integer({ min: 0, max: Date.UTC(2030, 0) / 60_000 }),
    durationMin: fc.integer({ min: 1, max: 2000 }),
    delaySec: fc.option(fc.nat(7200)),
    untimedDateLength: fc.constantFrom(null, null, 4, 7, 10),
    flightNumber: fc.constantFrom(null, "LH400", "4U12", "EZY8001", "117", "=1+1"),
    airline: texts,
    aircraftType: texts,
  })
  .map(({ plannedAirport, departureMin, delaySec, untimedDateLength, ...rest }): FlightInput => {
    const departureMs = departureMin * 60_000;
    const arrivalMs = departureMs + rest.durationMin * 60_000;
    const toInstant = (epochMs: number, offsetSec: number | null) =>
      untimedDateLength || offsetSec === null ? null : toIsoInstant(epochMs + offsetSec * 1000);
    return {
      ...rest,
      date: toLocalTime(departureMs, rest.departureAirport.tz).date.slice(
        0,
        untimedDateLength ?? 10,
      ),
      plannedArrivalAirport: plannedAirport?.id === rest.arrivalAirport.id ? null : plannedAirport,
      schedDep: toInstant(departureMs, 0),
      schedArr: toInstant(arrivalMs, 0),
      actualDep: toInstant(departureMs, delaySec),
      actualArr: toInstant(arrivalMs, delaySec),
      lookupId: null,
    };
  });

async function storeFlights(inputs: FlightInput[]) {
  const services = await createTestServices();
  for (const input of inputs) createFlight(services, input);
  return listFlights(services.database);
}

async function exportAndImport(flights: Flight[]) {
  const services = await createTestServices();
  runStepsSync(importFlights(services, parseLogText(formatFlightsCsv(flights))));
  return listFlights(services.database);
}

function describeFlights(flights: Flight[]) {
  return flights.map(({ id, createdAt, ...flight }) => JSON.stringify(flight)).sort();
}

test("export then import gives the same flights", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(flightInputs, { maxLength: 20, size: "max" }), async (inputs) => {
      const flights = await storeFlights(inputs);
      expect(describeFlights(await exportAndImport(flights))).toEqual(describeFlights(flights));
    }),
    { numRuns: 60 },
  );
}, 30_000);

test("the second occurrence of a repeated local time survives", async () => {
  const departure = Date.parse("2024-11-03T09:30Z");
  const flights = await storeFlights([buildSampleFlight({ route: "LAX-DFW", departure })]);
  const [flight] = await exportAndImport(flights);
  expect(flight.schedDep).toBe("2024-11-03T09:30:00.000Z");
});

test("times are written as the airports' local times", async () => {
  const csv = formatFlightsCsv(await storeFlights([buildSampleFlight({ durationMin: 530 })]));
  expect(csv).toContain("FRA,JFK,,2025-03-02T10:55,2025-03-02T13:45,,,8:50,");
});

test("an airport code edited in a spreadsheet overrides the exported id", async () => {
  const csv = formatFlightsCsv(await storeFlights([buildSampleFlight()]));
  expect(parseLogText(csv.replace(",JFK,", ",EWR,")).flights[0].arrIcao).toBe("KEWR");
});

test.each(["=1+1", "+1", "-1", "@SUM(A1)", " =1", "\t=1", "a;=1", "a\n=1", "＝1"])(
  "the airline %j starts no formula, whichever separator a spreadsheet assumes",
  async (airline) => {
    const csv = formatFlightsCsv(await storeFlights([buildSampleFlight({ airline })]));
    const cells = [",", ";"].flatMap((delimiter) =>
      Papa.parse<string[]>(csv, { delimiter }).data.flat(),
    );
    expect(cells.filter((cell) => /^\s*[=+\-@＝]/.test(cell))).toEqual([]);
  },
);
