import { createApiClient } from "@/api/client";
import type { LookupServices } from "@/services/lookup-services";
import type { BaseServices } from "@/services/services";

import { networkCondition } from "./network";

const fetchUnlessOffline: typeof fetch = async (request, options) => {
  if (networkCondition.get() === "offline") throw new TypeError("Network request failed");
  return fetch(request, options);
};

export function createFakeLookupServices(base: BaseServices): LookupServices {
  return { apiClient: createApiClient(base, fetchUnlessOffline), FlatMap: null };
}
