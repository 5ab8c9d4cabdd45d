import type { FollowingServices } from "@/services/following-services";
import type { Services } from "@/services/services";

import { lockScreen } from "./lock-screen";
import { notifications } from "./notifications";
import { createPushChannel } from "./push-channel";

export function createFollowingServices(
  services: Pick<Services, "database" | "clock" | "apiClient">,
): FollowingServices {
  return { lockScreen, notifications, pushChannel: createPushChannel(services) };
}
