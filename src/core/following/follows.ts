import { getFlightPhase, type Flight, type FlightPhase } from "@/core/flights/flight";
import { findFlight, getFlightRoute } from "@/core/flights/read-flights";
import { listRecordings } from "@/core/recording/read-recordings";
import { getSettings, updateSettings } from "@/core/settings/settings";
import { DAY_MS } from "@/core/time/durations";
import { toIsoInstant } from "@/core/time/local-time";
import type { Database } from "@/db/database";
import { selectFollow, selectScheduledFlightIds, upsertFollow } from "@/db/queries/follows";
import type { StatusEvent } from "@/services/push-channel";
import type { Services } from "@/services/services";

import { deriveFollowView, replaceLandedLegs, type Follow, type FollowView } from "./follow-view";
import { applyRecordedLanding, contradictsLanding, findRecordedLanding } from "./recorded-landing";

/** The server's limit for one install. Their reminders also fit within iOS's limit of 64. */
const MAX_FOLLOW_COUNT = 20;
const MAX_CANDIDATE_COUNT = 100;
/** Covers the longest flight, a long delay and any time zone. */
const LOOKBACK_MS = 3 * DAY_MS;
const LIST_PHASES = {
  scheduled: "upcoming",
  airborne: "inProgress",
  landed: "past",
  cancelled: "past",
} as const;

function getLegKey(flight: Flight): string {
  const { lookupId, depAirportId, arrAirportId, schedDep, schedArr } = flight;
  return [lookupId, depAirportId, arrAirportId, schedDep, schedArr].join(" ");
}

/** Leaves out what was stored about the flight before an edit changed its leg. */
function getStoredFollow(database: Database, flight: Flight): Follow {
  const record = selectFollow(database, flight.id);
  if (!record) return { state: "waiting", startError: null, lastStatus: null, serverFollow: null };
  return {
    state: record.state,
    startError: record.startError,
    lastStatus: record.statusLegKey === getLegKey(flight) ? record.lastStatus : null,
    serverFollow: record.serverFollow?.lookupId === flight.lookupId ? record.serverFollow : null,
  };
}

/**
 * Reads the landing from the recordings, because the stored status can miss it: a recording may end
 * between two syncs, come from a watch, or be followed by the server's estimate.
 */
function getFollow(database: Database, flight: Flight): Follow {
  const follow = getStoredFollow(database, flight);
  const landing = findRecordedLanding(
    flight,
    follow.lastStatus,
    listRecordings(database, flight.id),
  );
  return { ...follow, lastStatus: applyRecordedLanding(flight, follow.lastStatus, landing) };
}

/** Whether the last status from the server has missed a landing that was recorded. */
export function hasMissedLanding(database: Database, flight: Flight): boolean {
  const { lastStatus } = getStoredFollow(database, flight);
  const landing = findRecordedLanding(flight, lastStatus, listRecordings(database, flight.id));
  return contradictsLanding(lastStatus, landing);
}

function listCandidateIds({ database, clock }: Pick<Services, "database" | "clock">): string[] {
  const fromDate = toIsoInstant(clock.now() - LOOKBACK_MS).slice(0, 10);
  return selectScheduledFlightIds(database, fromDate, MAX_CANDIDATE_COUNT);
}

export function findFollowView(
  { database, clock }: Pick<Services, "database" | "clock">,
  flightId: string,
): FollowView | null {
  const flight = findFlight(database, flightId);
  if (!flight) return null;
  const route = getFlightRoute(database, flight).vertices;
  const follow = getFollow(database, flight);
  return deriveFollowView({ flight, route, settings: getSettings(database), follow }, clock.now());
}

/** The current and next flights that the user follows, earliest first. */
export function listEnabledFollows(services: Pick<Services, "database" | "clock">): FollowView[] {
  if (!getSettings(services.database).lockScreenEnabled) return [];
  const views = listCandidateIds(services)
    .map((flightId) => findFollowView(services, flightId))
    .filter((view): view is FollowView => view?.isEnabled === true);
  return replaceLandedLegs(views.slice(0, MAX_FOLLOW_COUNT));
}

/** Unlike `findFollowView`, knows whether the next leg has replaced this one. */
export function findFollowViewAmongLegs(
  services: Pick<Services, "database" | "clock">,
  flightId: string,
): FollowView | null {
  const view = findFollowView(services, flightId);
  if (view?.position.phase !== "landed") return view;
  return listEnabledFollows(services).find(({ flight }) => flight.id === flightId) ?? view;
}

/** The flights that have landed ahead of their schedule, whether or not they are followed. */
function listEarlyLandings(services: Pick<Services, "database" | "clock">): Flight[] {
  const { database, clock } = services;
  return listCandidateIds(services)
    .flatMap((flightId) => findFlight(database, flightId) ?? [])
    .filter((flight) => getFlightPhase(flight, clock.now()) === "inProgress")
    .filter((flight) => getFollow(database, flight).lastStatus?.phase === "landed");
}

/** The phase of each flight whose status may differ from its schedule, by flight id. */
export function getReportedPhases(
  services: Pick<Services, "database" | "clock">,
): Record<string, FlightPhase> {
  return Object.fromEntries([
    ...listEarlyLandings(services).map((flight) => [flight.id, LIST_PHASES.landed]),
    ...listEnabledFollows(services)
      .filter((view) => view.isInWindow && view.follow.lastStatus !== null)
      .map(({ flight, position }) => [flight.id, LIST_PHASES[position.phase]]),
  ]);
}

export function saveFollowStatus(database: Database, { flightId, status }: StatusEvent): void {
  const flight = findFlight(database, flightId);
  if (!flight) return;
  upsertFollow(database, flightId, { lastStatus: status, statusLegKey: getLegKey(flight) });
}

/** Follows the flight, also after the automatic start has passed or the user stopped it. */
export function startFollowing(database: Database, flightId: string): void {
  upsertFollow(database, flightId, { state: "active", startError: null });
}

export function stopFollowing(database: Database, flightId: string): void {
  upsertFollow(database, flightId, { state: "stopped", startError: null });
}

/** Switches the setting on whatever the answer to the prompt: a Live Activity needs no permission. */
export async function enableLockScreen({
  database,
  notifications,
}: Pick<Services, "database" | "notifications">): Promise<void> {
  await notifications.requestPermission();
  updateSettings(database, { lockScreenEnabled: true });
}
