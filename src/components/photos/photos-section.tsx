import type { ReactNode } from "react";

import type { Flight } from "@/core/flights/flight";

export function PhotosSection(_props: { flight: Flight }): ReactNode {
  return null;
}
