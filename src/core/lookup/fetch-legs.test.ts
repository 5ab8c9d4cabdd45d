import { expect, test, vi } from "vitest";

import { getFlight } from "@/core/flights/read-flights";
import { createFlight } from "@/core/flights/save-flight";
import { addSampleFlight, getSampleAirport } from "@dev/sample-flights";
import { createTestApi } from "@test/api";
import { buildApiLeg, buildErrorResponse, createLookupServices } from "@test/lookup";
import { createTestServices } from "@test/services";

import { fetchLegs, fetchPath } from "./fetch-legs";
import { requestFlownPath } from "./flown-path";

const QUERY = { flightNumber: "LH400", date: "2025-03-02" };
const UNAVAILABLE = { code: "lookup_unavailable" };

async function saveLeg(apiLegs, legIndex = 0) {
  const services = await createLookupServices(apiLegs);
  const { legs } = await fetchLegs(services, QUERY);
  return getFlight(services.database, createFlight(services, legs[legIndex]));
}

test("sends only the number, the date, the lookup id and the install id", async () => {
  const services = await createLookupServices();
  const { legs } = await fetchLegs(services, QUERY);
  await fetchPath(services, legs[0].lookupId);
  const headers = { "x-install-id": expect.stringMatching(/^[\da-f-]{36}$/) };
  expect(services.requests).toEqual([
    { method: "GET", path: "/lookup", query: { flight: "LH400", date: "2025-03-02" }, headers },
    { method: "GET", path: "/path/LH400_FRA-JFK", query: {}, headers },
  ]);
});

test("uses the stored install id for concurrent first calls", async () => {
  const services = await createLookupServices();
  await Promise.all([fetchLegs(services, QUERY), fetchLegs(services, QUERY)]);
  const installId = await services.secureStore.getItem("install-id");
  expect(services.requests.map(({ headers }) => headers["x-install-id"])).toEqual([
    installId,
    installId,
  ]);
});

test("gives a request 10 s", async () => {
  const createTimeout = vi.spyOn(AbortSignal, "timeout");
  await fetchLegs(await createLookupServices(), QUERY);
  expect(createTimeout).toHaveBeenCalledWith(10_000);
});

test("reports a network error as unavailable", async () => {
  await expect(fetchLegs(await createTestServices(), QUERY)).rejects.toMatchObject(UNAVAILABLE);
});

test.each([
  ["a refusal", () => buildErrorResponse(429, "rate_limited")],
  ["a Wi-Fi sign-in page", () => new Response("<html>Sign in</html>")],
])("reports %s as unavailable", async (_name, respond) => {
  const services = await createTestServices();
  const { apiClient } = createTestApi(services, respond);
  await expect(fetchLegs({ ...services, apiClient }, QUERY)).rejects.toMatchObject(UNAVAILABLE);
});

test.each([
  [404, "path_not_found", "notFound"],
  [404, "flight_not_landed", "notLanded"],
  [502, "upstream_failed", "unavailable"],
])("maps a %d %s path response to %s", async (httpStatus, code, status) => {
  const services = await createLookupServices([], () => buildErrorResponse(httpStatus, code));
  expect(await fetchPath(services, "lookup")).toEqual({ status });
});

test("saves the chosen leg of a number with two", async () => {
  const flight = await saveLeg([buildApiLeg("SFO-DEN"), buildApiLeg("DEN-SAN")], 1);
  expect(flight).toMatchObject({
    depIcao: "KDEN",
    arrIcao: "KSAN",
    distanceKm: expect.closeTo(1371, -1),
  });
});

test("measures a diverted flight to the airport where it landed", async () => {
  const diversion = {
    scheduledArrivalAirport: getSampleAirport("DFW"),
    actualDep: "2025-10-07T17:45:00.000Z",
    actualArr: "2025-10-07T19:50:00.000Z",
  };
  expect(await saveLeg([buildApiLeg("SFO-PHX", diversion)])).toMatchObject({
    arrivalAirport: { iata: "PHX" },
    plannedArrivalAirport: { iata: "DFW" },
    durationMin: 125,
    distanceKm: expect.closeTo(1046.5, -1),
  });
});

test("stores an airport that is not bundled", async () => {
  const arrivalAirport = {
    iata: null,
    icao: "XXXX",
    name: "New Field",
    city: null,
    country: null,
    lat: 1,
    lon: 2,
    tz: "UTC",
  };
  const flight = await saveLeg([buildApiLeg("FRA-JFK", { arrivalAirport })]);
  expect(flight.arrivalAirport).toMatchObject({ icao: "XXXX", city: "New Field" });
});

test("requesting the flown path refreshes actual times and keeps the user's own text", async () => {
  const actualDep = "2025-03-02T10:07:00.000Z";
  const services = await createLookupServices([
    buildApiLeg("FRA-JFK", { actualDep, airline: "Provider's name" }),
  ]);
  const flightId = addSampleFlight(services, { flightNumber: "LH400", airline: "My name" });
  expect((await requestFlownPath(services, flightId)).status).toBe("found");
  expect(getFlight(services.database, flightId)).toMatchObject({ actualDep, airline: "My name" });
});

test("requesting the flown path ignores a leg between other airports", async () => {
  const services = await createLookupServices([buildApiLeg("FRA-BOS")]);
  const flightId = addSampleFlight(services, { flightNumber: "LH400" });
  expect(await requestFlownPath(services, flightId)).toEqual({ status: "notFound" });
});
