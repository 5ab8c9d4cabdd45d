import type { FollowingServices } from "@/services/following-services";
import type { BaseServices } from "@/services/services";

export function createFollowingServices(_base: BaseServices): FollowingServices {
  return {};
}
