import type { components } from "@/api/schema";
import { findFlight } from "@/core/flights/read-flights";
import { findActiveRecording } from "@/core/recording/read-recordings";
import { upsertFollow } from "@/db/queries/follows";
import type { StatusEvent } from "@/services/push-channel";
import type { Services } from "@/services/services";

import type { FollowView } from "./follow-view";
import { findFollowView, hasMissedLanding, listEnabledFollows, saveFollowStatus } from "./follows";
import { defineStoredList } from "./stored-list";
import { storedActivities } from "./sync-activities";

type PollServices = Pick<Services, "database" | "clock" | "apiClient">;
type ServerServices = PollServices & Pick<Services, "secureStore" | "lockScreen" | "pushChannel">;
type FollowRequest = components["schemas"]["FollowRequest"];

/** Posting again would get the same answer. */
const REFUSALS: components["schemas"]["ErrorCode"][] = [
  "flight_ended",
  "follow_limit_reached",
  "leg_not_found",
];

/** The flights that the server may be following. */
const storedFlightIds = defineStoredList<string>("follow-server-flight-ids");

/** Leaves out a flight for which a push would replace the phone's own fix or recorded landing. */
function listServerFollows(services: PollServices): FollowView[] {
  const recordedFlightId = findActiveRecording(services.database)?.flightId;
  return listEnabledFollows(services).filter(
    ({ flight }) =>
      flight.lookupId !== null &&
      flight.id !== recordedFlightId &&
      !hasMissedLanding(services.database, flight),
  );
}

async function endObsoleteFollows(services: ServerServices): Promise<void> {
  const { database, secureStore, apiClient } = services;
  const currentIds = listServerFollows(services).map((view) => view.flight.id);
  let flightIds = await storedFlightIds.read(secureStore);
  for (const flightId of flightIds.filter((id) => !currentIds.includes(id))) {
    // Cleared first, because a request that times out may still have ended the follow.
    upsertFollow(database, flightId, { serverFollow: null });
    const { response } = await apiClient.DELETE("/follow/{flightId}", {
      params: { path: { flightId } },
    });
    if (!response.ok) continue;
    flightIds = flightIds.filter((id) => id !== flightId);
    await storedFlightIds.write(secureStore, flightIds);
  }
}

async function postToken(services: ServerServices, request: FollowRequest): Promise<void> {
  const { database, secureStore, apiClient } = services;
  const { flightId, lookupId, tokenType, pushToken } = request;
  // Read again, because the user may have stopped or edited the flight during an earlier request.
  const view = findFollowView(services, flightId);
  if (!view?.isEnabled || view.flight.lookupId !== lookupId) return;
  if (view.follow.serverFollow?.refusal) return;

  // Stored first, because a request that times out may still have created the follow.
  const flightIds = await storedFlightIds.read(secureStore);
  if (!flightIds.includes(flightId)) {
    await storedFlightIds.write(secureStore, [...flightIds, flightId]);
  }
  const { data, error } = await apiClient.POST("/follow", { body: request });
  if (findFlight(database, flightId)?.lookupId !== lookupId) return;
  if (data) {
    const pushTokens = { ...view.follow.serverFollow?.pushTokens, [tokenType]: pushToken };
    upsertFollow(database, flightId, { serverFollow: { lookupId, pushTokens, refusal: null } });
    saveFollowStatus(database, data);
  } else if (REFUSALS.includes(error?.code)) {
    const serverFollow = { lookupId, pushTokens: {}, refusal: error.code };
    upsertFollow(database, flightId, { serverFollow });
  }
}

async function postChangedTokens(services: ServerServices): Promise<void> {
  const { secureStore, lockScreen, pushChannel } = services;
  const views = listServerFollows(services);
  if (views.length === 0) return;
  // Without a token the server still answers polls.
  const startToken = await pushChannel.register().catch(() => null);
  const activities = await storedActivities.read(secureStore);

  for (const { flight, follow } of views) {
    if (flight.lookupId === null) continue;
    const leg = { flightId: flight.id, lookupId: flight.lookupId };
    const posted = follow.serverFollow?.pushTokens ?? {};
    const activity = activities.find(({ flightId }) => flightId === flight.id);
    // The update token goes first: it tells the server not to start a second activity.
    if (activity && lockScreen.kind === "liveActivity") {
      const pushToken = await lockScreen.getPushToken(activity.id);
      if (pushToken !== posted.update) {
        await postToken(services, { ...leg, tokenType: "update", pushToken });
      }
    }
    // iOS reports its token some time after each launch, so null never replaces a posted one.
    const pushToken = startToken ?? posted.start ?? null;
    if (pushToken !== posted.start) {
      await postToken(services, { ...leg, tokenType: "start", pushToken });
    }
  }
}

/** Ends and posts follows until the server agrees with the phone. Rejects if it is unreachable. */
export async function syncServerFollows(services: ServerServices): Promise<void> {
  await endObsoleteFollows(services);
  const followCount = listServerFollows(services).length;
  await postChangedTokens(services);
  // An answer can reveal a missed landing, and no sync follows the last one of a recording task.
  if (listServerFollows(services).length < followCount) await endObsoleteFollows(services);
}

/** The status of each followed flight within its window. Rejects if the server is unreachable. */
export async function fetchFollowStatuses(services: PollServices): Promise<StatusEvent[]> {
  const events: (StatusEvent & { lookupId: string })[] = [];
  for (const { flight, follow, times } of listServerFollows(services)) {
    if (follow.serverFollow?.refusal !== null || services.clock.now() < times.startAtMs) continue;
    const { data, error } = await services.apiClient.GET("/follow/{flightId}", {
      params: { path: { flightId: flight.id } },
    });
    if (data) events.push(data);
    // The next sync posts it again, and learns from the answer whether the flight has ended.
    if (error?.code === "follow_not_found") {
      upsertFollow(services.database, flight.id, { serverFollow: null });
    }
  }
  // Checked last, because a flight can be edited while any of the requests is pending.
  return events.filter(
    ({ flightId, lookupId }) => findFlight(services.database, flightId)?.lookupId === lookupId,
  );
}
