import type { HistoryServices } from "@/services/history-services";
import type { BaseServices } from "@/services/services";

export function createHistoryServices(_base: BaseServices): HistoryServices {
  return {};
}
