import type { Services } from "@/services/services";
import { createFakeServices } from "@dev/fakes/services";

import { createTestDatabase } from "./database";

/** The dev entry's fakes on an empty database. */
export async function createTestServices(overrides: Partial<Services> = {}) {
  const database = await createTestDatabase();
  return createFakeServices({ apiUrl: "http://localhost", database, overrides });
}
