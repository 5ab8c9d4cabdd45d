import { describe, expect, it } from "vitest";

import { listFlights } from "@/core/flights/read-flights";
import { addSampleFlight } from "@dev/sample-flights";
import { createTestServices } from "@test/services";

import { findWatchFlight } from "./watch-flight";

async function createTrip() {
  const services = await createTestServices();
  for (const [flightNumber, departure] of [
    ["LH1", "2025-03-02T08:00Z"],
    ["LH2", "2025-03-02T14:00Z"],
  ]) {
    addSampleFlight(services, { flightNumber, departure: Date.parse(departure), durationMin: 60 });
  }
  return listFlights(services.database);
}

describe("findWatchFlight", () => {
  it.each([
    ["2025-03-01T07:59Z", undefined],
    ["2025-03-02T08:30Z", "LH1"],
    ["2025-03-02T10:00Z", "LH1"],
    ["2025-03-02T13:00Z", "LH2"],
  ])("at %s offers %s", async (instant, expectedNumber) => {
    const flight = findWatchFlight(await createTrip(), null, Date.parse(instant));
    expect(flight?.flightNumber).toBe(expectedNumber);
  });

  it("offers the flight that the phone is recording, whatever its date", async () => {
    const flights = await createTrip();
    expect(findWatchFlight(flights, flights[1].id, 0)).toBe(flights[1]);
  });
});
