import type { ReactNode } from "react";

export function RecordingBanner(): ReactNode {
  return null;
}
