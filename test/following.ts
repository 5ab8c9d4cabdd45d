import { deleteFlight } from "@/core/flights/delete-flight";
import { updateFlight } from "@/core/flights/save-flight";
import { stopFollowing } from "@/core/following/follows";
import { syncFollowing } from "@/core/following/sync-following";
import { updateSettings } from "@/core/settings/settings";
import { deleteAllData } from "@/core/storage/delete-all-data";
import { MINUTE_MS } from "@/core/time/durations";
import { toIsoInstant } from "@/core/time/local-time";
import type { FlightActivityProps } from "@/services/lock-screen";
import type { FollowStatus } from "@/services/push-channel";
import type { Services } from "@/services/services";
import { fakeActivities } from "@dev/fakes/lock-screen";
import { fakeReminders } from "@dev/fakes/notifications";
import { addSampleFlight, buildSampleFlight, type SampleFlight } from "@dev/sample-flights";

import { createTestApi, type RecordedRequest } from "./api";
import { createTestServices } from "./services";

type FollowingContext = Awaited<ReturnType<typeof setUpFollowing>>;

/** 10:55 in Frankfurt. */
const DEPARTURE_MS = Date.parse("2025-03-02T09:55:00Z");
export const DURATION_MIN = 530;
export const LOOKUP_ID = "LH400_2025-03-02_FRA";
export const LABRADOR_SEA = { lat: 57, lon: -55 };
export const LH400 = { flightNumber: "LH400", departure: DEPARTURE_MS, durationMin: DURATION_MIN };

/** Tests count time in minutes from the scheduled departure. */
export function toEpochMs(minute: number) {
  return DEPARTURE_MS + minute * MINUTE_MS;
}

export function toInstant(minute: number) {
  return toIsoInstant(toEpochMs(minute));
}

/** A live position of LH400, on time. */
export function buildStatus(minute: number, changes: Partial<FollowStatus> = {}): FollowStatus {
  return {
    ...LABRADOR_SEA,
    source: "live",
    phase: "airborne",
    at: toInstant(minute),
    departureAt: toInstant(0),
    arrivalAt: toInstant(DURATION_MIN),
    remainingMin: DURATION_MIN - minute,
    ...changes,
  };
}

/** What the server pushes for `buildStatus(300)`. */
export const LIVE_PROPS: FlightActivityProps = {
  flightNumber: "LH400",
  departureCode: "FRA",
  arrivalCode: "JFK",
  departureTime: "10:55",
  arrivalTime: "13:45",
  arrivalDayOffset: 0,
  departureAtMs: toEpochMs(0),
  arrivalAtMs: toEpochMs(DURATION_MIN),
  delayMin: 0,
  positionText: "over the Labrador Sea",
  positionAtMs: toEpochMs(300),
  source: "live",
  phase: "airborne",
};

/** The ways in which a user ends the following of a flight, for `test.each`. */
export const ENDING_ACTIONS: [string, (context: FollowingContext) => void][] = [
  ["Stop", ({ database, flightId }) => stopFollowing(database, flightId)],
  ["switching off", ({ database }) => updateSettings(database, { lockScreenEnabled: false })],
  [
    "editing it into a past flight",
    ({ database, flightId }) =>
      updateFlight(database, flightId, buildSampleFlight({ departure: "2024-03-02T10:55" })),
  ],
  ["deleting the flight", ({ services, flightId }) => deleteFlight(services, flightId)],
  ["Delete all data", ({ services }) => deleteAllData(services)],
];

function respondWithFollow({ method, path, body }: RecordedRequest, status: FollowStatus) {
  if (method === "DELETE") return new Response(null, { status: 204 });
  if (method === "GET") return { flightId: path.split("/")[2], lookupId: LOOKUP_ID, status };
  const { flightId, lookupId } = body as { flightId: string; lookupId: string };
  return { flightId, lookupId, status };
}

export function rejectRequest(): never {
  throw new TypeError("Network request failed");
}

/** Following switched on, with one flight and a server whose answers `server` controls. */
export async function setUpFollowing(sample: SampleFlight = {}, overrides: Partial<Services> = {}) {
  let nowMs = toEpochMs(-24 * 60);
  const fakes = await createTestServices({ clock: { now: () => nowMs }, ...overrides });
  const server = {
    status: buildStatus(-24 * 60, { source: "estimate", phase: "scheduled" }),
    /** Replaces the normal answers. */
    respond: null as ((request: RecordedRequest) => unknown) | null,
  };
  const { apiClient, requests } = createTestApi(fakes, (request) =>
    server.respond ? server.respond(request) : respondWithFollow(request, server.status),
  );
  const services = { ...fakes, apiClient };
  updateSettings(services.database, { lockScreenEnabled: true });

  function setClock(minute: number) {
    nowMs = toEpochMs(minute);
  }

  return {
    services,
    database: services.database,
    flightId: addSampleFlight(services, { ...LH400, ...sample }),
    server,
    requests,
    setClock,
    async syncAt(minute: number) {
      setClock(minute);
      await syncFollowing(services);
    },
    listActivities: () => fakeActivities.read(services.secureStore),
    listReminders: () => fakeReminders.read(services.secureStore),
  };
}
