import { sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { components } from "../../api/schema";
import { flights } from "./flights";

/** What the server was last told about a flight, so that nothing is posted twice. */
export interface ServerFollow {
  lookupId: string;
  /** An absent token was never posted. A null one was posted as null. */
  pushTokens: { start?: string | null; update?: string | null };
  /** Why the server will not follow the leg. */
  refusal: components["schemas"]["ErrorCode"] | null;
}

export const liveFollows = sqliteTable("live_follows", {
  flightId: text()
    .primaryKey()
    .references(() => flights.id, { onDelete: "cascade" }),
  /** `stopped`: by the user, so it never starts by itself again. */
  state: text({ enum: ["waiting", "active", "stopped"] })
    .notNull()
    .default("waiting"),
  /** Why the last attempt to show the flight failed. */
  startError: text({ enum: ["denied", "failed"] }),
  lastStatus: text({ mode: "json" }).$type<components["schemas"]["FollowStatus"]>(),
  /** The leg and schedule that `lastStatus` describes. An edit of either makes it obsolete. */
  statusLegKey: text(),
  serverFollow: text({ mode: "json" }).$type<ServerFollow>(),
});
