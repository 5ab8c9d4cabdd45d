import type { ReactNode } from "react";

export function ProviderCredits(): ReactNode {
  return null;
}
