import { fetchLegs, fetchPath, type LookupQuery } from "@/core/lookup/fetch-legs";
import { createFlightWithPath } from "@/core/lookup/save-path";
import { getEntitlement } from "@/core/settings/entitlement";
import { upsertEntitlement } from "@/db/queries/settings";

import { defineAction } from "./fakes/controls";

defineAction({
  key: "lookUpFlight",
  async run(services, query: LookupQuery & { savesPath?: boolean }) {
    const [leg] = (await fetchLegs(services, query)).legs;
    const path = query.savesPath ? await fetchPath(services, leg.lookupId) : null;
    return createFlightWithPath(services, leg, path?.status === "found" ? path : null);
  },
});

defineAction({
  key: "exhaustRegistrations",
  label: "Use up the free registrations",
  run({ database }) {
    const { freeTotal } = getEntitlement(database);
    upsertEntitlement(database, { freeTotal, freeUsed: freeTotal });
  },
});
