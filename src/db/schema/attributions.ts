import { sqliteTable, text } from "drizzle-orm/sqlite-core";

/** Credits that the server's data sources require, as its responses carried them. */
export const attributions = sqliteTable("attributions", {
  id: text().primaryKey(),
  text: text().notNull(),
  url: text().notNull(),
  /** Set for a source whose licence also requires the credit in a film. */
  license: text(),
});
