import type { LockScreen } from "./lock-screen";
import type { Notifications } from "./notifications";
import type { PushChannel } from "./push-channel";

export interface FollowingServices {
  lockScreen: LockScreen;
  notifications: Notifications;
  pushChannel: PushChannel;
}
