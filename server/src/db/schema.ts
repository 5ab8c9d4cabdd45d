import {
  date,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";

import type { FollowedPosition, LookupResult, TrackedLeg } from "../core/types.ts";
import type { FlightActivityProps } from "../schemas/follow.ts";
import type { PathPoint } from "../schemas/path.ts";

// Upstream text is stored as json, not jsonb, which rejects \u0000 and unpaired surrogates.

const WITH_TIME_ZONE = { withTimezone: true } as const;

export const cachedLookups = pgTable(
  "cached_lookups",
  {
    flightNumber: text().notNull(),
    date: date().notNull(),
    result: json().$type<LookupResult>().notNull(),
    expiresAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [primaryKey({ columns: [table.flightNumber, table.date] })],
);

export const cachedPaths = pgTable("cached_paths", {
  lookupId: text().primaryKey(),
  points: json().$type<PathPoint[]>().notNull(),
  expiresAt: timestamp(WITH_TIME_ZONE).notNull(),
});

export const providerUsage = pgTable("provider_usage", {
  utcDate: date().primaryKey(),
  callCount: integer().notNull(),
});

/** The share of `providerUsage` of each install and address bucket. Deleted after its day. */
export const clientUsage = pgTable(
  "client_usage",
  {
    utcDate: date().notNull(),
    scope: text({ enum: ["install", "address"] }).notNull(),
    clientKey: text().notNull(),
    callCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.utcDate, table.scope, table.clientKey] })],
);

/** One row per leg, however many installs follow it. */
export const followedLegs = pgTable(
  "followed_legs",
  {
    lookupId: text().primaryKey(),
    /** Null from the expiry of the data until a refresh succeeds. */
    leg: json().$type<TrackedLeg>(),
    lastPosition: json().$type<FollowedPosition>(),
    /** When `leg` was received. */
    fetchedAt: timestamp(WITH_TIME_ZONE).notNull().defaultNow(),
    /** The last attempt to refresh `leg`, successful or not. */
    refreshedAt: timestamp(WITH_TIME_ZONE).notNull(),
    /** Also the lease: an update cycle moves it forward while it works on the leg. */
    nextCycleAt: timestamp(WITH_TIME_ZONE).notNull(),
    lastFollowedAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [index().on(table.nextCycleAt)],
);

export const follows = pgTable(
  "follows",
  {
    installId: uuid().notNull(),
    flightId: uuid().notNull(),
    lookupId: text()
      .notNull()
      .references(() => followedLegs.lookupId),
    addressBucket: integer(),
    startToken: text(),
    updateToken: text(),
    /** Null until the server starts an activity or the app reports one. */
    activityStartedAt: timestamp(WITH_TIME_ZONE),
    pushedProps: json().$type<FlightActivityProps>(),
    pushedAt: timestamp(WITH_TIME_ZONE),
    failureCount: integer().notNull().default(0),
    retryAt: timestamp(WITH_TIME_ZONE),
  },
  (table) => [
    primaryKey({ columns: [table.installId, table.flightId] }),
    index().on(table.lookupId),
  ],
);

/** The activities whose end push APNs has not yet accepted. */
export const pendingEnds = pgTable("pending_ends", {
  token: text().primaryKey(),
  props: json().$type<FlightActivityProps>().notNull(),
  failureCount: integer().notNull().default(0),
  /** Also the lease: an update cycle moves it forward while it sends the push. */
  dueAt: timestamp(WITH_TIME_ZONE).notNull(),
});

export type StoredLeg = typeof followedLegs.$inferSelect;
export type FollowedLeg = StoredLeg & { leg: TrackedLeg };
export type PendingEnd = typeof pendingEnds.$inferSelect;
export type Follow = typeof follows.$inferSelect;
