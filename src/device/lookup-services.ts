import { createApiClient } from "@/api/client";
import type { LookupServices } from "@/services/lookup-services";
import type { BaseServices } from "@/services/services";

import { FlatMap } from "./flat-map";

export function createLookupServices(base: BaseServices): LookupServices {
  return { apiClient: createApiClient(base, fetch), FlatMap };
}
