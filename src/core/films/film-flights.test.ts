import { expect, test } from "vitest";

import { refreshFlightRoute } from "@/core/flights/refresh-route";
import { replacePublicPath } from "@/db/queries/public-paths";
import { attributions } from "@/db/schema/attributions";
import { addSampleFlight, type SampleFlight } from "@dev/sample-flights";
import { createTestServices } from "@test/services";

import { findFilmFlights, parseFlightIds, saveAircraftModel } from "./film-flights";

async function setUpFlight(sample?: SampleFlight) {
  const services = await createTestServices();
  const { database } = services;
  const flightId = addSampleFlight(services, sample);
  const attribution = {
    id: "paths",
    text: "Paths © contributors",
    url: "https://example.org",
    license: "ODbL",
  };
  database.insert(attributions).values(attribution).run();
  return { database, flightId, getFilmFlight: () => findFilmFlights(database, [flightId])![0] };
}

test("a route parameter gives each id once", () => {
  expect(parseFlightIds("b,a,,b")).toEqual(["b", "a"]);
});

test("the aircraft type selects and names the model", async () => {
  const { getFilmFlight } = await setUpFlight({ aircraftType: "B789" });
  expect(getFilmFlight()).toMatchObject({ aircraftModelId: "b787", aircraftName: "Boeing 787-9" });
});

test("a model that is guessed from the distance is not named", async () => {
  const { getFilmFlight } = await setUpFlight();
  expect(getFilmFlight().aircraftName).toBeNull();
});

test("the user's model is saved on the flight", async () => {
  const { database, flightId, getFilmFlight } = await setUpFlight();
  saveAircraftModel(database, flightId, "a380");
  expect(getFilmFlight()).toMatchObject({ aircraftModelId: "a380", aircraftName: "Airbus A380" });
});

test("actual times take precedence over scheduled ones", async () => {
  const actualDep = "2025-03-02T10:12:00.000Z";
  const { getFilmFlight } = await setUpFlight({ actualDep });
  expect(getFilmFlight().departureTime).toBe(Date.parse(actualDep));
});

test("a same-airport flight without a track has no route", async () => {
  const { getFilmFlight } = await setUpFlight({ route: "SYD-SYD" });
  expect(getFilmFlight().route).toEqual([]);
});

test("only a public path carries the path credit", async () => {
  const { database, flightId, getFilmFlight } = await setUpFlight();
  const { departureAirport, arrivalAirport, pathCredit } = getFilmFlight();
  expect(pathCredit).toBeNull();
  const path = [departureAirport, arrivalAirport].map(({ lat, lon }) => ({
    lat,
    lon,
    altM: 0,
    t: null,
  }));
  replacePublicPath(database, flightId, path);
  refreshFlightRoute(database, flightId);
  expect(getFilmFlight().pathCredit).toBe("Paths © contributors (ODbL)");
});
