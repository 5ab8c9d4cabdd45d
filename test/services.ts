import type { Services } from "@/services/services";
import { createFakeServices } from "@dev/fakes/services";

import { createTestApi } from "./api";
import { createTestDatabase } from "./database";

function rejectRequest(): never {
  throw new TypeError("Network request failed");
}

/** The dev entry's fakes on an empty database, with an unreachable server. */
export async function createTestServices(overrides: Partial<Services> = {}) {
  const options = { apiUrl: "http://localhost", database: await createTestDatabase() };
  const { apiClient } = createTestApi(createFakeServices(options), rejectRequest);
  return createFakeServices({ ...options, overrides: { apiClient, ...overrides } });
}
