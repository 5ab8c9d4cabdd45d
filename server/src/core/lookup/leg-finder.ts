import { prepareCachedLookupSelect, upsertCachedLookup } from "../../db/queries/cache.ts";
import type { Dependencies } from "../../dependencies.ts";
import type { Leg } from "../../schemas/lookup.ts";
import { createCoalescer } from "../coalesce.ts";
import { ApiError } from "../errors.ts";
import { getExpectedArrivalMs, hasReportedLanding } from "../leg-times.ts";
import { type FlightQuery, parseLookupId } from "../lookup-id.ts";
import { DAY_MS, MINUTE_MS } from "../time.ts";
import type { CallLimits, Client, LookupResult, TrackedLeg } from "../types.ts";
import { type FetchedLookup, fetchLookup, isQuotaError } from "./fetch-lookup.ts";

/** Leaves the hourly purge a day of margin under the provider's 7-day limit on caching. */
export const LANDED_CACHE_TTL_MS = 6 * DAY_MS;
const UNFINISHED_CACHE_TTL_MS = 2 * MINUTE_MS;

/** A provider call counts toward the quota of one of `clients`. Without any left: `rate_limited`. */
export interface LegFinder {
  findLegs(query: FlightQuery, clients: Client[]): Promise<LookupResult>;
  /** Rejects with `leg_not_found` when the provider has answered and no source lists the leg. */
  getLeg(lookupId: string, clients: Client[]): Promise<LookupResult & { leg: TrackedLeg }>;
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
  const { database, settings, getNow } = dependencies;
  const limits: CallLimits = {
    total: dailyCallLimit,
    perInstall: settings.dailyProviderCallLimitPerInstall,
    perAddress: settings.dailyProviderCallLimitPerAddress,
  };
  const selectCachedLookup = prepareCachedLookupSelect(database);
  const coalesce = createCoalescer<LookupResult>();

  async function loadLookup(query: FlightQuery, clients: Client[]): Promise<LookupResult> {
    const cachedResult = await selectCachedLookup(query, new Date(getNow()));
    if (cachedResult) return cachedResult;

    const result = await fetchLookup(dependencies, query, limits, clients);
    const expiresAt = new Date(getNow() + getCacheTtlMs(result, getNow()));
    await upsertCachedLookup(database, { ...query, result, expiresAt });
    return result;
  }

  async function findLegs(query: FlightQuery, clients: Client[]): Promise<LookupResult> {
    let isShared = true;
    try {
      return await coalesce(`${query.flightNumber} ${query.date}`, () => {
        isShared = false;
        return loadLookup(query, clients);
      });
    } catch (error) {
      // The exhausted quota belongs to the caller that began the shared lookup.
      if (isShared && isQuotaError(error)) return findLegs(query, clients);
      throw error;
    }
  }

  return {
    findLegs,
    async getLeg(lookupId, clients) {
      const query = parseLookupId(lookupId);
      const result = query && (await findLegs(query, clients));
      const leg = result?.legs.find((candidate) => candidate.lookupId === lookupId);
      if (result && leg) return { ...result, leg };
      throw result?.hasProviderFailed
        ? new ApiError("upstream_failed", "The flight data provider is needed to find the leg")
        : new ApiError("leg_not_found", `No leg has lookupId ${lookupId}`);
    },
  };
}
