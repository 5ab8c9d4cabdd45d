import { afterEach, expect, test, vi } from "vitest";

import { addSampleFlight, buildSampleFlight, getSampleAirport } from "@dev/sample-flights";
import { createTestServices } from "@test/services";

import {
  evaluateFlightForm,
  getEmptyFormValues,
  getFormValues,
  includeDependentChanges,
} from "./flight-form";
import { getFlight } from "./read-flights";
import { updateFlight } from "./save-flight";
import { getTimetable } from "./timetable";

const NO_TIMES = { schedDep: null, schedArr: null };
const DIVERTED = {
  route: "SFO-PHX",
  departure: "2025-03-02T10:00",
  durationMin: 210,
  plannedArrivalAirport: getSampleAirport("DFW"),
};

async function editFlight(sample, ...edits) {
  const services = await createTestServices();
  const flightId = addSampleFlight(services, sample);
  for (const changes of edits) {
    const flight = getFlight(services.database, flightId);
    const values = { ...getFormValues(flight), ...includeDependentChanges(changes) };
    updateFlight(services.database, flightId, evaluateFlightForm(values, flight).input);
  }
  return getFlight(services.database, flightId);
}

function evaluateChanges(changes) {
  const airports = {
    departureAirport: getSampleAirport("LHR"),
    arrivalAirport: getSampleAirport("CDG"),
  };
  return evaluateFlightForm({ ...getEmptyFormValues("2026-03-03"), ...airports, ...changes });
}

afterEach(() => vi.unstubAllEnvs());

test.each([
  [{ arrivalAirport: null }, { arrivalAirport: "airport_required" }],
  [{ arrivalTime: "12:00" }, { departureTime: "departure_time_required" }],
  [
    { departureTime: "10:00", arrivalTime: "10:30" },
    { arrivalTime: "arrival_not_after_departure" },
  ],
  [{ date: "1987-07", departureTime: "10:00" }, { date: "exact_date_required" }],
  [{ flightNumber: "400" }, { flightNumber: "invalid_flight_number" }],
])("refuses %j", (changes, errors) => {
  expect(evaluateChanges(changes)).toMatchObject({ errors, input: null });
});

test("stores blank optional fields as null", () => {
  expect(evaluateChanges({ airline: "  " }).input).toMatchObject({
    airline: null,
    flightNumber: null,
  });
});

test("infers the arrival day again when the arrival time changes", async () => {
  const overnight = { route: "MNL-RUH", departure: "2019-05-14T19:15", durationMin: 630 };
  expect(await editFlight(overnight, { arrivalTime: "23:45" })).toMatchObject({
    schedArr: "2019-05-14T20:45:00.000Z",
    durationMin: 570,
  });
});

test.each(["Europe/Helsinki", "Pacific/Honolulu", "Pacific/Kiritimati"])(
  "keeps a date-only flight on its date through edits on a device in %s",
  async (deviceZone) => {
    vi.stubEnv("TZ", deviceZone);
    const edits = ["Finnair", "SAS", "Blue1"].map((airline) => ({ airline }));
    const flight = await editFlight(
      { route: "HEL-ARN", date: "1999-08-01", ...NO_TIMES },
      ...edits,
    );
    expect(flight).toMatchObject({ date: "1999-08-01", durationMin: null, airline: "Blue1" });
  },
);

test.each(["1968", "1987-07"])("invents no day or time for a flight in %s", async (date) => {
  expect(await editFlight({ date, ...NO_TIMES }, { airline: "Pan Am" })).toMatchObject({
    date,
    ...NO_TIMES,
  });
});

test("keeps the second occurrence of an ambiguous time through an edit", async () => {
  const departure = Date.parse("2024-11-03T09:30Z");
  const flight = await editFlight({ route: "LAX-DFW", departure }, { airline: "American" });
  expect(flight.schedDep).toBe("2024-11-03T09:30:00.000Z");
});

test("accepts an imported number that is only digits while it is unchanged", async () => {
  expect((await editFlight({ flightNumber: "400" }, { airline: "Lufthansa" })).flightNumber).toBe(
    "400",
  );
});

test("keeps the lookup and actual times while the leg is the same", async () => {
  const lookedUp = { lookupId: "lookup", actualDep: "2025-03-02T10:07:00.000Z" };
  expect(await editFlight(lookedUp, { aircraftType: "B748" })).toMatchObject(lookedUp);
});

test("drops the lookup and actual times when the date changes", async () => {
  const lookedUp = { lookupId: "lookup", actualDep: "2025-03-02T10:07:00.000Z" };
  expect(await editFlight(lookedUp, { date: "2025-03-03" })).toMatchObject({
    lookupId: null,
    actualDep: null,
  });
});

test.each([
  ["only an arrival", { schedDep: null }],
  ["seconds", { schedDep: "2025-03-02T09:55:30.000Z" }],
  ["a departure at 24:00 of its date", { departure: "2025-03-03T00:00", date: "2025-03-02" }],
])("keeps imported times with %s when another field is edited", async (_name, sample) => {
  const { schedDep, schedArr } = buildSampleFlight(sample);
  expect(await editFlight(sample, { airline: "Condor" })).toMatchObject({ schedDep, schedArr });
});

test("reads the scheduled arrival of a diverted flight on its destination's clock", async () => {
  const flight = await editFlight(DIVERTED, { arrivalTime: "15:45" });
  expect(getTimetable(flight).arrival.superseded.time).toBe("15:45");
});

test("keeps the diversion when the date is corrected", async () => {
  const flight = await editFlight(DIVERTED, { date: "2025-03-03" });
  expect(flight.plannedArrivalAirport).toMatchObject({ iata: "DFW" });
});

test("restores the schedule when a diverted flight is given its destination again", async () => {
  expect(await editFlight(DIVERTED, { arrivalAirport: getSampleAirport("DFW") })).toMatchObject({
    plannedArrivalAirport: null,
    schedArr: buildSampleFlight(DIVERTED).schedArr,
  });
});
