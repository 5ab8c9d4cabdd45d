import type { Flight, FlightPhase } from "@/core/flights/flight";
import { findFlight, getFlightRoute } from "@/core/flights/read-flights";
import { getSettings, updateSettings } from "@/core/settings/settings";
import { DAY_MS } from "@/core/time/durations";
import { toIsoInstant } from "@/core/time/local-time";
import type { Database } from "@/db/database";
import { selectFollow, selectScheduledFlightIds, upsertFollow } from "@/db/queries/follows";
import type { StatusEvent } from "@/services/push-channel";
import type { Services } from "@/services/services";

import { deriveFollowView, replaceLandedLegs, type Follow, type FollowView } from "./follow-view";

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
function getFollow(database: Database, flight: Flight): Follow {
  const record = selectFollow(database, flight.id);
  if (!record) return { state: "waiting", startError: null, lastStatus: null, serverFollow: null };
  return {
    state: record.state,
    startError: record.startError,
    lastStatus: record.statusLegKey === getLegKey(flight) ? record.lastStatus : null,
    serverFollow: record.serverFollow?.lookupId === flight.lookupId ? record.serverFollow : null,
  };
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
  const { database, clock } = services;
  if (!getSettings(database).lockScreenEnabled) return [];
  const fromDate = toIsoInstant(clock.now() - LOOKBACK_MS).slice(0, 10);
  const views = selectScheduledFlightIds(database, fromDate, MAX_CANDIDATE_COUNT)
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

/** The phase of each followed flight whose status may differ from its schedule, by flight id. */
export function getReportedPhases(
  services: Pick<Services, "database" | "clock">,
): Record<string, FlightPhase> {
  return Object.fromEntries(
    listEnabledFollows(services)
      .filter((view) => view.isInWindow && view.follow.lastStatus !== null)
      .map(({ flight, position }) => [flight.id, LIST_PHASES[position.phase]]),
  );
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
