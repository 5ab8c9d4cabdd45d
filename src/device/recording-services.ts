import type { RecordingServices } from "@/services/recording-services";
import type { BaseServices } from "@/services/services";

import { locationProvider } from "./location-provider";
import { watchLink } from "./watch-link";

export function createRecordingServices(_base: BaseServices): RecordingServices {
  return { locationProvider, watchLink };
}
