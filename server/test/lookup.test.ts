import { expect } from "vitest";

import { createProviderRow } from "../dev/mocks/provider-rows.ts";
import { MOCK_API_KEY } from "../dev/mocks/upstream-mocks.ts";
import { getDistanceKm } from "../src/core/geo.ts";
import { type Leg, lookupResponseSchema } from "../src/schemas/lookup.ts";
import { type ApiClient, test } from "./support/fixtures.ts";

async function lookUpLegs(api: ApiClient, flight = "LH400", date = "2025-03-02") {
  const { body } = await api.get("/lookup").query({ flight, date }).expect(200);
  return lookupResponseSchema.parse(body).legs;
}

function listRoutes(legs: Leg[]) {
  return legs.map((leg) => `${leg.departureAirport.iata}-${leg.arrivalAirport.iata}`);
}

function createHop(from: string, to: string, departureTime: string, arrivalTime: string) {
  return createProviderRow({
    departure: { code: from, scheduled: `2026-06-10 ${departureTime}` },
    arrival: { code: to, scheduled: `2026-06-10 ${arrivalTime}` },
  });
}

test("returns the leg with its airports, times and credit", async ({ api, mocks }) => {
  mocks.provider.respond = () => ({ body: [createProviderRow()] });

  const { body } = await api.get("/lookup?flight=LH400&date=2025-03-02").expect(200);

  expect(body).toEqual({
    legs: [
      {
        lookupId: "LH400_2025-03-02_FRA",
        flightNumber: "LH400",
        date: "2025-03-02",
        status: "scheduled",
        airline: "Lufthansa",
        aircraftType: "Boeing 747-8",
        departureAirport: expect.objectContaining({ icao: "EDDF", tz: "Europe/Berlin" }),
        arrivalAirport: expect.objectContaining({ icao: "KJFK", city: "New York", country: "US" }),
        scheduledArrivalAirport: null,
        schedDep: "2025-03-02T09:55:00.000Z",
        schedArr: "2025-03-02T18:45:00.000Z",
        estimatedDep: null,
        estimatedArr: null,
        actualDep: null,
        actualArr: null,
      },
    ],
    attributions: [expect.objectContaining({ id: "aerodatabox" })],
  });
});

test("asks the provider for the normalized number by departure date", async ({ api, mocks }) => {
  await lookUpLegs(api, "lh 0400");

  const [{ url, headers }] = mocks.provider.requests;
  expect(url.pathname + url.search).toBe(
    "/flights/number/LH400/2025-03-02?dateLocalRole=Departure",
  );
  expect(headers).toMatchObject({ "x-api-key": MOCK_API_KEY, "user-agent": "Overwing" });
  expect(headers).not.toHaveProperty("x-install-id");
});

test("returns no legs when the provider answers 204", async ({ api }) => {
  expect(await lookUpLegs(api)).toEqual([]);
});

test.for([
  ["Delayed", { estimatedDep: "2025-03-02T10:20:00.000Z", actualDep: null, actualArr: null }],
  ["EnRoute", { actualDep: "2025-03-02T10:20:00.000Z", estimatedArr: "2025-03-02T19:01:00.000Z" }],
  ["Arrived", { status: "landed", estimatedArr: null, actualArr: "2025-03-02T19:01:00.000Z" }],
  ["Canceled", { status: "cancelled", actualDep: null, actualArr: null }],
  ["CanceledUncertain", { status: "unknown", actualDep: null }],
] as const)(
  "reads the revised times of a leg that is %s",
  async ([status, expected], { api, mocks }) => {
    const row = createProviderRow({
      status,
      departure: { code: "FRA", scheduled: "2025-03-02 09:55", revised: "2025-03-02 10:20" },
      arrival: { code: "JFK", scheduled: "2025-03-02 18:45", runway: "2025-03-02 19:01" },
    });
    mocks.provider.respond = () => ({ body: [row] });

    expect(await lookUpLegs(api)).toMatchObject([expected]);
  },
);

test("keeps the departure delay out of a missing scheduled arrival", async ({ api, mocks }) => {
  const departure = { code: "FRA", scheduled: "2025-03-02 09:55", revised: "2025-03-02 11:55" };
  const arrival = { code: "JFK", revised: "2025-03-02 20:45" };
  mocks.provider.respond = () => ({ body: [createProviderRow({ departure, arrival })] });

  expect(await lookUpLegs(api)).toMatchObject([
    { schedArr: "2025-03-02T18:45:00.000Z", estimatedArr: "2025-03-02T20:45:00.000Z" },
  ]);
});

test("lists both legs of a multi-leg number in order of departure", async ({ api, mocks }) => {
  mocks.provider.respond = () => ({
    body: [createHop("DEN", "SAN", "19:05", "21:30"), createHop("SFO", "DEN", "15:15", "17:50")],
  });

  const legs = await lookUpLegs(api, "UA540", "2026-06-10");

  expect(listRoutes(legs)).toEqual(["SFO-DEN", "DEN-SAN"]);
  expect(getDistanceKm(legs[1].departureAirport, legs[1].arrivalAirport)).toBeCloseTo(1371.3, -1);
});

test("gives each direction of an out-and-back number its own lookupId", async ({ api, mocks }) => {
  mocks.provider.respond = () => ({
    body: [createHop("DFW", "XNA", "14:00", "15:15"), createHop("XNA", "DFW", "15:50", "17:10")],
  });

  const legs = await lookUpLegs(api, "AA3400", "2026-06-10");

  expect(legs.map((leg) => leg.lookupId)).toEqual([
    "AA3400_2026-06-10_DFW",
    "AA3400_2026-06-10_XNA",
  ]);
});

test("numbers a second departure from the same airport", async ({ api, mocks }) => {
  mocks.provider.respond = () => ({
    body: [createHop("HNL", "OGG", "17:00", "17:40"), createHop("HNL", "LIH", "20:00", "20:40")],
  });

  const legs = await lookUpLegs(api, "HA100", "2026-06-10");

  expect(legs.map((leg) => leg.lookupId)).toEqual([
    "HA100_2026-06-10_HNL",
    "HA100_2026-06-10_HNL_2",
  ]);
});

test("lists a leg once when the provider repeats it", async ({ api, mocks }) => {
  mocks.provider.respond = () => ({
    body: [createProviderRow({ status: "Canceled" }), createProviderRow()],
  });

  expect(await lookUpLegs(api)).toMatchObject([{ status: "scheduled" }]);
});

test("omits rows of another date", async ({ api, mocks }) => {
  const row = createProviderRow({ departure: { code: "FRA", scheduled: "2026-04-28 08:50" } });
  mocks.provider.respond = () => ({ body: [row] });

  expect(await lookUpLegs(api, "LH400", "2023-03-02")).toEqual([]);
});

test("matches the date at the departure airport, not in UTC", async ({ api, mocks }) => {
  const row = createProviderRow({
    departure: { code: "HND", scheduled: "2024-12-31 15:30" },
    arrival: { code: "SIN", scheduled: "2024-12-31 22:50" },
  });
  mocks.provider.respond = () => ({ body: [row] });

  expect(await lookUpLegs(api, "NH843", "2025-01-01")).toMatchObject([{ date: "2025-01-01" }]);
});

test("omits rows without a departure time or a known airport", async ({ api, mocks }) => {
  const unknownArrival = {
    ...createProviderRow({ departure: { code: "YYT", scheduled: "2025-03-02 12:21" } }),
    arrival: { airport: { name: "Unknown" }, quality: [] },
  };
  const untimed = createProviderRow({ departure: { code: "MUC" } });
  mocks.provider.respond = () => ({ body: [untimed, unknownArrival, createProviderRow()] });

  expect(listRoutes(await lookUpLegs(api))).toEqual(["FRA-JFK"]);
});

test("keeps a leg without an arrival time", async ({ api, mocks }) => {
  mocks.provider.respond = () => ({ body: [createProviderRow({ arrival: { code: "JFK" } })] });

  expect(await lookUpLegs(api)).toMatchObject([{ schedArr: null }]);
});

test("completes an airport of which the provider has only the code", async ({ api, mocks }) => {
  const row = { ...createProviderRow(), arrival: { airport: { name: "Kennedy", iata: "JFK" } } };
  mocks.provider.respond = () => ({ body: [row] });

  const [leg] = await lookUpLegs(api);

  expect(leg.arrivalAirport).toMatchObject({ icao: "KJFK", tz: "America/New_York" });
});

test("a diverted leg arrives at the actual airport", async ({ api, mocks }) => {
  const departure = { code: "SFO", scheduled: "2025-10-07 17:45", revised: "2025-10-07 17:45" };
  const planned = { code: "DFW", scheduled: "2025-10-07 21:20" };
  const actual = { code: "PHX", revised: "2025-10-07 19:50" };
  mocks.provider.respond = () => ({
    body: [
      createProviderRow({ status: "Arrived", departure, arrival: actual }),
      createProviderRow({ status: "Diverted", departure, arrival: planned }),
    ],
  });

  const legs = await lookUpLegs(api, "AA2415", "2025-10-07");

  expect(legs).toMatchObject([
    {
      status: "diverted",
      arrivalAirport: { iata: "PHX" },
      scheduledArrivalAirport: { iata: "DFW" },
      actualDep: "2025-10-07T17:45:00.000Z",
      actualArr: "2025-10-07T19:50:00.000Z",
    },
  ]);
  expect(getDistanceKm(legs[0].departureAirport, legs[0].arrivalAirport)).toBeCloseTo(1046.5, 0);
});

test("a diversion to an unreported airport has no actual arrival", async ({ api, mocks }) => {
  const arrival = { code: "JFK", scheduled: "2025-03-02 18:45", revised: "2025-03-02 18:50" };
  mocks.provider.respond = () => ({ body: [createProviderRow({ status: "Diverted", arrival })] });

  expect(await lookUpLegs(api)).toMatchObject([
    { status: "diverted", scheduledArrivalAirport: null, actualArr: null },
  ]);
});
