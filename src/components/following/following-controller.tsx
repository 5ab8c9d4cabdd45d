import type { ReactNode } from "react";

export function FollowingController(): ReactNode {
  return null;
}
