import { MINUTE_MS } from "@/core/time/durations";
import { upsertFollow } from "@/db/queries/follows";
import type { ActivityContent } from "@/services/lock-screen";
import type { Services } from "@/services/services";

import { buildActivityContent } from "./activity-content";
import { listRenewalTimes } from "./follow-times";
import type { FollowView } from "./follow-view";
import { listEnabledFollows, startFollowing, stopFollowing } from "./follows";
import { defineStoredList } from "./stored-list";

type ActivityServices = Pick<Services, "database" | "clock" | "secureStore" | "lockScreen">;

/** An activity's props cannot be read back, so only this record ties it to its flight. */
export interface Activity {
  id: string;
  flightId: string;
  startedAtMs: number;
  /** Identifies the content that the app last gave it. */
  contentKey: string | null;
}

export const storedActivities = defineStoredList<Activity>("follow-activities");

/** An estimate changes with every millisecond, but is worth an update once a minute. */
function getContentKey({ props }: ActivityContent): string {
  const positionAtMs = Math.floor(props.positionAtMs / MINUTE_MS);
  return Object.values({ ...props, positionAtMs }).join(" ");
}

function findActivity(activities: Activity[], view: FollowView): Activity | undefined {
  return activities.find((activity) => activity.flightId === view.flight.id);
}

function isRenewalDue(services: ActivityServices, view: FollowView, activity: Activity): boolean {
  if (services.lockScreen.kind !== "liveActivity") return false;
  const [renewalAtMs = Infinity] = listRenewalTimes(view.times, activity.startedAtMs);
  return renewalAtMs <= services.clock.now();
}

function needsStart(services: ActivityServices, view: FollowView, running: Activity[]): boolean {
  const activity = findActivity(running, view);
  return view.canStart && (!activity || isRenewalDue(services, view, activity));
}

/** Accounts for what happened while the app was closed. Returns the activities that still run. */
function reconcileActivities(
  services: ActivityServices,
  stored: Activity[],
  runningIds: string[],
): Activity[] {
  const { database, clock, lockScreen } = services;
  const running = stored.filter(({ id }) => runningIds.includes(id));
  if (lockScreen.kind !== "liveActivity") return running;

  const pushedIds = runningIds.filter((id) => !stored.some((activity) => activity.id === id));
  const pushedFlightIds: string[] = [];
  for (const view of listEnabledFollows(services)) {
    if (!needsStart(services, view, running)) continue;
    const previous = findActivity(stored, view);
    if (pushedIds.length > 0 && view.follow.serverFollow?.pushTokens.start) {
      startFollowing(database, view.flight.id);
      pushedFlightIds.push(view.flight.id);
    } else if (previous && !isRenewalDue(services, view, previous)) {
      // It vanished before its time limit: the user swiped it away, or the server ended it.
      stopFollowing(database, view.flight.id);
    }
  }
  // With several of either, which activity shows which flight is unknown, so each starts anew.
  if (pushedIds.length !== 1 || pushedFlightIds.length !== 1) return running;
  const [flightId] = pushedFlightIds;
  return [{ id: pushedIds[0], flightId, startedAtMs: clock.now(), contentKey: null }, ...running];
}

async function startActivity(
  { database, clock, lockScreen }: ActivityServices,
  content: ActivityContent,
): Promise<Activity | null> {
  const { flightId } = content;
  try {
    const id = await lockScreen.start(content);
    upsertFollow(database, flightId, { startError: id === null ? "denied" : null });
    if (id === null) return null;
    return { id, flightId, startedAtMs: clock.now(), contentKey: getContentKey(content) };
  } catch {
    upsertFollow(database, flightId, { startError: "failed" });
    return null;
  }
}

/** Starts, renews or updates the flight's activity. A failed renewal keeps the old one. */
async function showFlight(
  services: ActivityServices,
  view: FollowView,
  running: Activity[],
): Promise<Activity | null> {
  const content = buildActivityContent(view, services.clock.now());
  const started = needsStart(services, view, running) && (await startActivity(services, content));
  if (started) return started;

  const activity = findActivity(running, view);
  if (!activity) return null;
  const contentKey = getContentKey(content);
  if (contentKey !== activity.contentKey) await services.lockScreen.update(activity.id, content);
  return { ...activity, contentKey };
}

/** Makes the Lock Screen show exactly the flights that belong on it, and returns their activities. */
export async function syncActivities(services: ActivityServices): Promise<Activity[]> {
  const { database, secureStore, lockScreen } = services;
  const stored = await storedActivities.read(secureStore);
  const runningIds = await lockScreen.listActivityIds();
  const running = reconcileActivities(services, stored, runningIds);

  const shownViews = listEnabledFollows(services).filter((view) => view.isShown);
  // Written before anything is awaited, so that it cannot overwrite a Stop.
  for (const { flight, follow } of shownViews) {
    if (follow.state === "waiting") startFollowing(database, flight.id);
  }
  const activities: Activity[] = [];
  for (const view of shownViews) {
    const activity = await showFlight(services, view, running);
    if (activity) activities.push(activity);
  }

  for (const id of new Set([...runningIds, ...stored.map((activity) => activity.id)])) {
    if (!activities.some((activity) => activity.id === id)) await lockScreen.end(id);
  }
  if (JSON.stringify(activities) !== JSON.stringify(stored)) {
    await storedActivities.write(secureStore, activities);
  }
  return activities;
}
