import { interpolateGreatCircle } from "@/core/geo/great-circle";
import { toIsoInstant } from "@/core/time/local-time";
import { buildSampleFlight, getSampleAirport } from "@dev/sample-flights";

import { createTestApi } from "./api";
import { createTestServices } from "./services";

const PATH_ATTRIBUTION = {
  id: "paths",
  text: "Test paths",
  url: "https://example.com",
  license: "ODbL 1.0",
};

/** Frankfurt to New York, bent north of the great circle. */
export function buildTestPath() {
  const points = Array.from({ length: 101 }, (_, index) => {
    const { lat, lon } = interpolateGreatCircle(
      getSampleAirport("FRA"),
      getSampleAirport("JFK"),
      index / 100,
    );
    const t = Date.parse("2025-03-02T10:00Z") + index * 300_000;
    return { lat: lat + 4 * Math.sin((index * Math.PI) / 100), lon, altM: 11_000, t };
  });
  return { points, attributions: [PATH_ATTRIBUTION] };
}

/** A leg as the server sends it. */
export function buildApiLeg(route = "FRA-JFK", overrides = {}) {
  const { plannedArrivalAirport, ...flight } = buildSampleFlight({
    route,
    flightNumber: "LH400",
    durationMin: 530,
  });
  return {
    ...flight,
    lookupId: `LH400_${route}`,
    status: "landed",
    scheduledArrivalAirport: null,
    ...overrides,
  };
}

export function buildErrorResponse(status: number, code: string) {
  return new Response(JSON.stringify({ code, message: code }), { status });
}

export function buildPathResponse() {
  const { points, attributions } = buildTestPath();
  return { points: points.map((point) => ({ ...point, t: toIsoInstant(point.t) })), attributions };
}

/** Test services whose server answers /lookup with `legs` and /path with `respondToPath`. */
export async function createLookupServices(
  legs = [buildApiLeg()],
  respondToPath: () => unknown = buildPathResponse,
) {
  const services = await createTestServices();
  const { apiClient, requests } = createTestApi(services, ({ path }) =>
    path === "/lookup" ? { legs, attributions: [] } : respondToPath(),
  );
  return { ...services, apiClient, requests };
}
