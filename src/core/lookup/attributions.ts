import type { Database } from "@/db/database";
import { selectAttributions, type Attribution } from "@/db/queries/attributions";

export type { Attribution };

export function listAttributions(database: Database): Attribution[] {
  return selectAttributions(database);
}

/** The credit that a film of a public path must carry, if any. */
export function getPathCredit(database: Database): string | null {
  const licensed = selectAttributions(database).filter(({ license }) => license !== null);
  return licensed.map(({ text, license }) => `${text} (${license})`).join(" · ") || null;
}
