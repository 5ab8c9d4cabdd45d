import type { FollowingServices } from "@/services/following-services";
import type { BaseServices } from "@/services/services";

export function createFakeFollowingServices(_base: BaseServices): FollowingServices {
  return {};
}

export function getPhoneOverrides(_base: BaseServices): Partial<FollowingServices> {
  return {};
}
