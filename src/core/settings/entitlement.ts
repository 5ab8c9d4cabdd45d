import type { Database } from "@/db/database";
import { selectEntitlement, type Entitlement } from "@/db/queries/settings";

const FREE_REGISTRATION_COUNT = 5;

export function getEntitlement(database: Database): Entitlement {
  return selectEntitlement(database) ?? { freeUsed: 0, freeTotal: FREE_REGISTRATION_COUNT };
}

export function getRemainingRegistrations({ freeUsed, freeTotal }: Entitlement): number {
  return freeTotal - freeUsed;
}
