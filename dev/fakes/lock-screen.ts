import { defineStoredList } from "@/core/following/stored-list";
import type { ActivityContent, LockScreen } from "@/services/lock-screen";
import type { BaseServices } from "@/services/services";

import { defineCondition } from "./controls";

export const FAKE_UPDATE_TOKEN = "cd".repeat(32);

/** `suspended` drops updates, which shows what an activity does while the app is not running. */
export const liveActivitiesCondition = defineCondition("liveActivities", "Live Activities", [
  "allowed",
  "denied",
  "failing",
  "suspended",
]);

export interface FakeActivity extends ActivityContent {
  id: string;
}

/** Stored, because real activities outlive the app. */
export const fakeActivities = defineStoredList<FakeActivity>("fake-lock-screen");

export function createFakeLockScreen({ secureStore, createId }: BaseServices): LockScreen {
  async function changeActivities(
    getNext: (activities: FakeActivity[]) => FakeActivity[],
  ): Promise<void> {
    await fakeActivities.write(secureStore, getNext(await fakeActivities.read(secureStore)));
  }

  return {
    kind: "liveActivity",
    listActivityIds: async () => (await fakeActivities.read(secureStore)).map(({ id }) => id),
    async start(content) {
      if (liveActivitiesCondition.get() === "denied") return null;
      if (liveActivitiesCondition.get() === "failing") throw new Error("Target is not foreground");
      const id = createId();
      await changeActivities((activities) => [...activities, { id, ...content }]);
      return id;
    },
    async update(id, content) {
      if (liveActivitiesCondition.get() === "suspended") return;
      await changeActivities((activities) =>
        activities.map((activity) => (activity.id === id ? { id, ...content } : activity)),
      );
    },
    end: (id) => changeActivities((activities) => activities.filter((other) => other.id !== id)),
    getPushToken: async () => FAKE_UPDATE_TOKEN,
    onTokenChange: () => () => {},
  };
}
