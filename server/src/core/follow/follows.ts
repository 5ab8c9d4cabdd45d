import { selectFollowedLeg } from "../../db/queries/followed-legs.ts";
import {
  deleteFollow,
  type FollowChanges,
  selectLegOfFollow,
  upsertFollow,
} from "../../db/queries/follows.ts";
import type { Follow, FollowedLeg } from "../../db/schema.ts";
import type { Dependencies } from "../../dependencies.ts";
import type { FollowRequest, FollowResponse } from "../../schemas/follow.ts";
import { ApiError } from "../errors.ts";
import type { LegFinder } from "../lookup/leg-finder.ts";
import type { Client, FollowKey } from "../types.ts";
import { getFlightStatus, hasFlightEnded } from "./flight-status.ts";
import { hasData } from "./refresh-times.ts";

export const MAX_FOLLOWS_PER_INSTALL = 20;

const NO_BACKOFF = { failureCount: 0, retryAt: null } satisfies FollowChanges;
const NO_ACTIVITY = {
  ...NO_BACKOFF,
  updateToken: null,
  activityStartedAt: null,
  pushedProps: null,
  pushedAt: null,
} satisfies FollowChanges;

function getTokenChanges(
  { tokenType, pushToken }: FollowRequest,
  existingFollow: Follow | undefined,
  now: Date,
): FollowChanges {
  if (tokenType === "start") {
    if (existingFollow?.startToken === pushToken) return {};
    return { ...NO_BACKOFF, startToken: pushToken };
  }
  if (existingFollow?.activityStartedAt && existingFollow.updateToken === pushToken) return {};
  return { ...NO_ACTIVITY, updateToken: pushToken, activityStartedAt: now };
}

/** The activity of a follow's previous leg must not prevent the start of the new leg's. */
function getFollowChanges(
  request: FollowRequest,
  existingFollow: Follow | undefined,
  now: Date,
): FollowChanges {
  return existingFollow?.lookupId === request.lookupId
    ? getTokenChanges(request, existingFollow, now)
    : { ...NO_ACTIVITY, ...getTokenChanges(request, undefined, now) };
}

/** A leg that is already followed needs no upstream, so a new token is saved during an outage. */
async function loadFollowedLeg(
  { database }: Dependencies,
  legFinder: LegFinder,
  lookupId: string,
  client: Client,
  now: Date,
): Promise<FollowedLeg> {
  const storedLeg = await selectFollowedLeg(database, lookupId);
  if (storedLeg && hasData(storedLeg)) return { ...storedLeg, lastFollowedAt: now };
  const { leg } = await legFinder.getLeg(lookupId, [client]);
  return {
    lookupId,
    leg,
    lastPosition: null,
    fetchedAt: now,
    refreshedAt: now,
    nextCycleAt: now,
    lastFollowedAt: now,
  };
}

export async function saveFollow(
  dependencies: Dependencies,
  legFinder: LegFinder,
  request: FollowRequest & Client,
): Promise<FollowResponse> {
  const { installId, addressBucket, flightId, lookupId } = request;
  const client = { installId, addressBucket };
  const now = new Date(dependencies.getNow());
  const followedLeg = await loadFollowedLeg(dependencies, legFinder, lookupId, client, now);
  const status = getFlightStatus(followedLeg, now.getTime());
  if (hasFlightEnded(status, now.getTime())) {
    throw new ApiError("flight_ended", `${lookupId} is ${status.phase}`);
  }

  const isSaved = await upsertFollow(dependencies.database, {
    key: { installId, flightId },
    followedLeg,
    maxFollowCount: MAX_FOLLOWS_PER_INSTALL,
    getChanges: (existingFollow) => ({
      ...getFollowChanges(request, existingFollow, now),
      addressBucket,
    }),
  });
  if (!isSaved) {
    const message = `An install can follow at most ${MAX_FOLLOWS_PER_INSTALL} flights`;
    throw new ApiError("follow_limit_reached", message);
  }
  return { flightId, lookupId, status };
}

export async function getFollow(
  { database, getNow }: Dependencies,
  key: FollowKey,
): Promise<FollowResponse> {
  const followedLeg = await selectLegOfFollow(database, key);
  if (!followedLeg) {
    throw new ApiError("follow_not_found", `This install does not follow flight ${key.flightId}`);
  }
  // The app answers this code by posting the follow again, which fetches the leg.
  if (!hasData(followedLeg)) {
    throw new ApiError("follow_not_found", `The data of flight ${key.flightId} has expired`);
  }
  const status = getFlightStatus(followedLeg, getNow());
  return { flightId: key.flightId, lookupId: followedLeg.lookupId, status };
}

export function endFollow({ database }: Dependencies, key: FollowKey): Promise<void> {
  return deleteFollow(database, key);
}
