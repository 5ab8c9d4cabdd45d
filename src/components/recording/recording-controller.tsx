import type { ReactNode } from "react";

export function RecordingController(): ReactNode {
  return null;
}
