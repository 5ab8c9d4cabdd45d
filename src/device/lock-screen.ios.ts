import { createLiveActivity, type LiveActivity } from "expo-widgets";

import type { FlightActivityProps, LockScreen } from "@/services/lock-screen";
import { FLIGHT_ACTIVITY_NAME, FlightActivityLayout } from "@/widgets/flight-activity";

type FlightActivity = LiveActivity<FlightActivityProps>;

/** Also thrown when the user has switched Live Activities off, which no other call reveals. */
const DISABLED_ERROR_CODE = "ERR_LIVE_ACTIVITIES_NOT_SUPPORTED";

// At module scope: this stores the layout for the widget extension, which a push can start.
const factory = createLiveActivity(FLIGHT_ACTIVITY_NAME, FlightActivityLayout);

/** An instance reports its tokens only for as long as JavaScript holds it. */
const observedActivities = new Map<string, FlightActivity>();
const tokenListeners = new Set<() => void>();

/** Returns the activity's id. */
function observeActivity(activity: FlightActivity): string {
  const activityId = activity.getId();
  if (!observedActivities.has(activityId)) {
    observedActivities.set(activityId, activity);
    activity.addPushTokenListener(() => tokenListeners.forEach((listener) => listener()));
  }
  return activityId;
}

function findActivity(activityId: string): FlightActivity | undefined {
  return factory.getInstances().find((activity) => activity.getId() === activityId);
}

export const lockScreen: LockScreen = {
  kind: "liveActivity",
  listActivityIds: async () => factory.getInstances().map(observeActivity),
  async start({ flightId, props, staleAtMs }) {
    const url = `overwing://flights/${flightId}`;
    try {
      return observeActivity(factory.start(props, url, new Date(staleAtMs)));
    } catch (error) {
      if ((error as { code?: string }).code === DISABLED_ERROR_CODE) return null;
      throw error;
    }
  },
  async update(activityId, { props, staleAtMs }) {
    await findActivity(activityId)?.update(props, new Date(staleAtMs));
  },
  async end(activityId) {
    observedActivities.delete(activityId);
    await findActivity(activityId)?.end("immediate");
  },
  getPushToken: async (activityId) => (await findActivity(activityId)?.getPushToken()) ?? null,
  onTokenChange(listener) {
    tokenListeners.add(listener);
    return () => tokenListeners.delete(listener);
  },
};
