import type { ComponentType } from "react";

import type { ApiClient } from "@/api/client";
import type { GeoPoint } from "@/core/geo/geo-point";

export interface FlatMapProps {
  route: readonly GeoPoint[];
  accessibilityLabel: string;
}

export interface LookupServices {
  apiClient: ApiClient;
  /** A still map of a route that fills its parent. Null where only the globe is available. */
  FlatMap: ComponentType<FlatMapProps> | null;
}
