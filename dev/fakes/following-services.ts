import type { FollowingServices } from "@/services/following-services";
import type { BaseServices } from "@/services/services";

import { createFakeLockScreen } from "./lock-screen";
import { createFakeNotifications } from "./notifications";
import { createFakePushChannel } from "./push-channel";

export function createFakeFollowingServices(base: BaseServices): FollowingServices {
  return {
    lockScreen: createFakeLockScreen(base),
    notifications: createFakeNotifications(base),
    pushChannel: createFakePushChannel(base),
  };
}

/** A development build shows real activities, fed by scripted statuses. */
export function getPhoneOverrides(base: BaseServices): Partial<FollowingServices> {
  return { pushChannel: createFakePushChannel(base) };
}
