import { t } from "@lingui/core/macro";

import type { PathResult } from "@/core/lookup/fetch-legs";

export function describeMissingPath(status: Exclude<PathResult["status"], "found">): string {
  switch (status) {
    case "notLanded":
      return t`The flown path can be added once the flight has landed.`;
    case "notFound":
      return t`There’s no public path for this flight.`;
    case "unavailable":
      return t`The flown path couldn’t be loaded. Try again later.`;
  }
}
