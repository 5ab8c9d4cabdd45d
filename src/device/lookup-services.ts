import type { LookupServices } from "@/services/lookup-services";
import type { BaseServices } from "@/services/services";

export function createLookupServices(_base: BaseServices): LookupServices {
  return {};
}
