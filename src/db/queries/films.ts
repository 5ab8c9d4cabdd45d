import { eq } from "drizzle-orm";

import type { Database } from "@/db/database";
import { films } from "@/db/schema/films";

export function failRenderingFilms(database: Database): void {
  database.update(films).set({ state: "failed" }).where(eq(films.state, "rendering")).run();
}
