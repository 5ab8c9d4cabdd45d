import { and, eq, type SQL } from "drizzle-orm";

import type { TrackPoint } from "@/core/geo/geo-point";
import type { Database } from "@/db/database";
import { routePoints } from "@/db/schema/recordings";

import { splitIntoBatches } from "./batches";
import { decodeRows } from "./decode-rows";

function matchPublicPath(flightId: string): SQL | undefined {
  return and(eq(routePoints.flightId, flightId), eq(routePoints.source, "publicPath"));
}

export function selectPublicPath(database: Database, flightId: string): TrackPoint[] {
  const { lat, lon, altM, t } = routePoints;
  const columns = { lat, lon, altM, t };
  const query = database.select(columns).from(routePoints).where(matchPublicPath(flightId));
  return decodeRows(columns, query.orderBy(routePoints.seq).values());
}

export function hasPublicPath(database: Database, flightId: string): boolean {
  const query = database.select({ seq: routePoints.seq }).from(routePoints);
  return query.where(matchPublicPath(flightId)).limit(1).all().length > 0;
}

export function deletePublicPath(database: Database, flightId: string): void {
  database.delete(routePoints).where(matchPublicPath(flightId)).run();
}

export function replacePublicPath(
  database: Database,
  flightId: string,
  points: readonly TrackPoint[],
): void {
  const rows = points.map((point, seq) => ({
    ...point,
    flightId,
    seq,
    source: "publicPath" as const,
  }));
  database.transaction((transaction) => {
    deletePublicPath(transaction, flightId);
    for (const batch of splitIntoBatches(rows)) transaction.insert(routePoints).values(batch).run();
  });
}
