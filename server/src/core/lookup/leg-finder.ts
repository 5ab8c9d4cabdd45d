import { prepareCachedLookupSelect, upsertCachedLookup } from "../../db/queries/cache.ts";
import type { Dependencies } from "../../dependencies.ts";
import type { Attribution } from "../../schemas/common.ts";
import type { Leg } from "../../schemas/lookup.ts";
import { createCoalescer } from "../coalesce.ts";
import { ApiError } from "../errors.ts";
import { hasReportedLanding } from "../leg-times.ts";
import { type FlightQuery, parseLookupId } from "../lookup-id.ts";
import { DAY_MS, MINUTE_MS } from "../time.ts";
import type { LookupResult, TrackedLeg } from "../types.ts";
import { fetchLookup } from "./fetch-lookup.ts";

/** Leaves the hourly purge a day of margin under the provider's 7-day limit on caching. */
export const LANDED_CACHE_TTL_MS = 6 * DAY_MS;
const UNFINISHED_CACHE_TTL_MS = 2 * MINUTE_MS;

export interface LegFinder {
  findLegs(query: FlightQuery): Promise<LookupResult>;
  /** Rejects with `leg_not_found` when no source lists the leg. */
  getLeg(lookupId: string): Promise<{ leg: TrackedLeg; attributions: Attribution[] }>;
}

export function toPublicLeg({ aircraftHex: _hex, callsign: _callsign, ...leg }: TrackedLeg): Leg {
  return leg;
}

/** The finder stops calling the provider once the day's calls, by anyone, reach `dailyCallLimit`. */
export function createLegFinder(dependencies: Dependencies, dailyCallLimit: number): LegFinder {
  const { database, getNow } = dependencies;
  const selectCachedLookup = prepareCachedLookupSelect(database);
  const coalesce = createCoalescer<LookupResult>();

  async function loadLookup(query: FlightQuery): Promise<LookupResult> {
    const cachedResult = await selectCachedLookup(query, new Date(getNow()));
    if (cachedResult) return cachedResult;

    const { isPartial, ...result } = await fetchLookup(dependencies, query, dailyCallLimit);
    const isFinal = !isPartial && result.legs.every(hasReportedLanding);
    const ttlMs = isFinal ? LANDED_CACHE_TTL_MS : UNFINISHED_CACHE_TTL_MS;
    await upsertCachedLookup(database, { ...query, result, expiresAt: new Date(getNow() + ttlMs) });
    return result;
  }

  function findLegs(query: FlightQuery): Promise<LookupResult> {
    return coalesce(`${query.flightNumber} ${query.date}`, () => loadLookup(query));
  }

  return {
    findLegs,
    async getLeg(lookupId) {
      const query = parseLookupId(lookupId);
      const result = query && (await findLegs(query));
      const leg = result?.legs.find((candidate) => candidate.lookupId === lookupId);
      if (!result || !leg) throw new ApiError("leg_not_found", `No leg has lookupId ${lookupId}`);
      return { leg, attributions: result.attributions };
    },
  };
}
