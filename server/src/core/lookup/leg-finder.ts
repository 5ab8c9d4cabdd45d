import { prepareCachedLookupSelect, upsertCachedLookup } from "../../db/queries/cache.ts";
import type { Dependencies } from "../../dependencies.ts";
import type { Leg } from "../../schemas/lookup.ts";
import { createCoalescer } from "../coalesce.ts";
import { ApiError } from "../errors.ts";
import { getExpectedArrivalMs, hasReportedLanding } from "../leg-times.ts";
import { type FlightQuery, parseLookupId } from "../lookup-id.ts";
import { DAY_MS, MINUTE_MS } from "../time.ts";
import type { LookupResult, TrackedLeg } from "../types.ts";
import { type FetchedLookup, fetchLookup } from "./fetch-lookup.ts";

/** Leaves the hourly purge a day of margin under the provider's 7-day limit on caching. */
export const LANDED_CACHE_TTL_MS = 6 * DAY_MS;
const UNFINISHED_CACHE_TTL_MS = 2 * MINUTE_MS;

export interface LegFinder {
  findLegs(query: FlightQuery): Promise<LookupResult>;
  /** Rejects with `leg_not_found` when the provider has answered and no source lists the leg. */
  getLeg(lookupId: string): Promise<LookupResult & { leg: TrackedLeg }>;
}

export function toPublicLeg({ aircraftHex: _hex, callsign: _callsign, ...leg }: TrackedLeg): Leg {
  return leg;
}

/**
 * The provider still adds onward legs, gate times and aircraft after a landing, so a result is
 * cached for no longer than its last leg has been on the ground.
 */
function getCacheTtlMs({ legs, isPartial }: FetchedLookup, nowMs: number): number {
  if (isPartial || !legs.every(hasReportedLanding)) return UNFINISHED_CACHE_TTL_MS;
  const timeSinceArrivalMs = nowMs - Math.max(...legs.map(getExpectedArrivalMs));
  return Math.min(Math.max(timeSinceArrivalMs, UNFINISHED_CACHE_TTL_MS), LANDED_CACHE_TTL_MS);
}

/** The finder stops calling the provider once the day's calls, by anyone, reach `dailyCallLimit`. */
export function createLegFinder(dependencies: Dependencies, dailyCallLimit: number): LegFinder {
  const { database, getNow } = dependencies;
  const selectCachedLookup = prepareCachedLookupSelect(database);
  const coalesce = createCoalescer<LookupResult>();

  async function loadLookup(query: FlightQuery): Promise<LookupResult> {
    const cachedResult = await selectCachedLookup(query, new Date(getNow()));
    if (cachedResult) return cachedResult;

    const result = await fetchLookup(dependencies, query, dailyCallLimit);
    const expiresAt = new Date(getNow() + getCacheTtlMs(result, getNow()));
    await upsertCachedLookup(database, { ...query, result, expiresAt });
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
      if (result && leg) return { ...result, leg };
      throw result?.hasProviderFailed
        ? new ApiError("upstream_failed", "The flight data provider is needed to find the leg")
        : new ApiError("leg_not_found", `No leg has lookupId ${lookupId}`);
    },
  };
}
