import { selectCachedPath, upsertCachedPath } from "../../db/queries/cache.ts";
import type { Dependencies } from "../../dependencies.ts";
import type { PathPoint, PathResponse } from "../../schemas/path.ts";
import { createCoalescer } from "../coalesce.ts";
import { ApiError } from "../errors.ts";
import { hasReportedLanding } from "../leg-times.ts";
import { LANDED_CACHE_TTL_MS, type LegFinder, toPublicLeg } from "../lookup/leg-finder.ts";
import type { Client, TrackedLeg } from "../types.ts";
import { extractPath, getTraceRange } from "./extract-path.ts";

export interface PathFinder {
  getPath(lookupId: string, client: Client): Promise<PathResponse>;
}

export function createPathFinder(
  { adsbNetwork, database, getNow }: Dependencies,
  legFinder: LegFinder,
): PathFinder {
  const coalesce = createCoalescer<PathPoint[] | null>();

  async function loadPoints(leg: TrackedLeg): Promise<PathPoint[] | null> {
    const { lookupId, aircraftHex } = leg;
    const cachedPoints = await selectCachedPath(database, lookupId, new Date(getNow()));
    if (cachedPoints) return cachedPoints;
    if (!aircraftHex) return null;

    const points = extractPath(await adsbNetwork.fetchTrace(aircraftHex, getTraceRange(leg)), leg);
    if (points) {
      const expiresAt = new Date(getNow() + LANDED_CACHE_TTL_MS);
      await upsertCachedPath(database, { lookupId, points, expiresAt });
    }
    return points;
  }

  return {
    async getPath(lookupId, client) {
      const { leg, attributions, hasProviderFailed } = await legFinder.getLeg(lookupId, [client]);
      if (leg.status === "cancelled") {
        throw new ApiError("path_not_found", `${lookupId} was cancelled`);
      }
      // Some airports never report a landing, so time also settles it.
      if (!hasReportedLanding(leg) && getNow() < getTraceRange(leg).endMs) {
        throw new ApiError("flight_not_landed", `${lookupId} has not landed`);
      }
      const points = await coalesce(lookupId, () => loadPoints(leg));
      if (!points && hasProviderFailed) {
        throw new ApiError(
          "upstream_failed",
          "The flight data provider is needed to find the aircraft",
        );
      }
      if (!points) throw new ApiError("path_not_found", `No public path covers ${lookupId}`);
      return {
        points,
        leg: toPublicLeg(leg),
        attributions: [adsbNetwork.attribution, ...attributions],
      };
    },
  };
}
