import type { ReactNode } from "react";

export function LockScreenSettings(): ReactNode {
  return null;
}
