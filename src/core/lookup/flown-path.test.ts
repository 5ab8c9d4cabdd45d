import { expect, test } from "vitest";

import { deleteFlight } from "@/core/flights/delete-flight";
import { getFlight } from "@/core/flights/read-flights";
import { updateFlight } from "@/core/flights/save-flight";
import { addSampleFlight, buildSampleFlight } from "@dev/sample-flights";
import { createTestApi } from "@test/api";
import { buildApiLeg, buildPathResponse } from "@test/lookup";
import { createTestServices } from "@test/services";

import { requestFlownPath } from "./flown-path";

function editFlight(sample) {
  return ({ database }, flightId) =>
    updateFlight(database, flightId, buildSampleFlight({ flightNumber: "LH400", ...sample }));
}

/** Runs `changeFlight` while the request that starts with `pathPrefix` is pending. */
async function requestWithConcurrentChange(pathPrefix, changeFlight) {
  const services = await createTestServices();
  const flightId = addSampleFlight(services, { flightNumber: "LH400" });
  const { apiClient } = createTestApi(services, ({ path }) => {
    if (path.startsWith(pathPrefix)) changeFlight(services, flightId);
    return path === "/lookup" ? { legs: [buildApiLeg()], attributions: [] } : buildPathResponse();
  });
  const { status } = await requestFlownPath({ ...services, apiClient }, flightId);
  return { status, readFlight: () => getFlight(services.database, flightId) };
}

const CHANGES = [
  ["a new airport", editFlight({ route: "FRA-BOS" })],
  ["a new date", editFlight({ departure: "2025-03-03T10:55" })],
  ["a new number", editFlight({ flightNumber: "LH404" })],
  ["a deletion", deleteFlight],
];

test.each(CHANGES)("offers no path after %s during the lookup", async (_name, change) => {
  expect((await requestWithConcurrentChange("/lookup", change)).status).toBe("notFound");
});

test.each(CHANGES)("offers no path after %s during the path request", async (_name, change) => {
  expect((await requestWithConcurrentChange("/path", change)).status).toBe("notFound");
});

test("keeps an airline that was entered during the lookup", async () => {
  const change = editFlight({ airline: "Condor" });
  const { readFlight } = await requestWithConcurrentChange("/lookup", change);
  expect(readFlight().airline).toBe("Condor");
});
