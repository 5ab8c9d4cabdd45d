import { AppError } from "@/core/app-error";
import type { TrackPoint } from "@/core/geo/geo-point";
import { upsertAttributions } from "@/db/queries/attributions";
import type { Services } from "@/services/services";

import type { Attribution } from "./attributions";
import { toLeg, type Leg } from "./leg";

type LookupServices = Pick<Services, "apiClient" | "database">;

export interface LookupQuery {
  /** Normalised, such as LH400. */
  flightNumber: string;
  date: string;
}

export interface LookupResult {
  legs: Leg[];
  attributions: Attribution[];
}

export type PathResult =
  | { status: "found"; points: TrackPoint[]; attributions: Attribution[] }
  | { status: "notLanded" | "notFound" | "unavailable" };

/** Throws `lookup_unavailable` on a timeout, a network error or a refusal. */
export async function fetchLegs(
  { apiClient, database }: LookupServices,
  { flightNumber, date }: LookupQuery,
): Promise<LookupResult> {
  const { data, error } = await apiClient
    .GET("/lookup", { params: { query: { flight: flightNumber, date } } })
    .catch((cause: unknown) => ({ data: undefined, error: cause }));
  if (!data) {
    const message = `Lookup failed for flightNumber=${flightNumber}, date=${date}`;
    throw new AppError("lookup_unavailable", message, { cause: error });
  }
  upsertAttributions(database, data.attributions);
  return { legs: data.legs.map(toLeg), attributions: data.attributions };
}

/** Never throws, because a flight can always be saved without its path. Costs no registration. */
export async function fetchPath(
  { apiClient }: Pick<Services, "apiClient">,
  lookupId: string,
): Promise<PathResult> {
  const result = await apiClient
    .GET("/path/{lookupId}", { params: { path: { lookupId } } })
    .catch(() => null);
  if (result?.data) {
    const points = result.data.points.map((point) => ({ ...point, t: Date.parse(point.t) }));
    return { status: "found", points, attributions: result.data.attributions };
  }
  if (result?.response.status !== 404) return { status: "unavailable" };
  return { status: result.error?.code === "flight_not_landed" ? "notLanded" : "notFound" };
}
