import type { RecordingServices } from "@/services/recording-services";
import type { BaseServices } from "@/services/services";

import { createFakeLocationProvider } from "./location-provider";
import { createFakeWatchLink } from "./watch-link";

export function createFakeRecordingServices(base: BaseServices): RecordingServices {
  return { locationProvider: createFakeLocationProvider(base), watchLink: createFakeWatchLink() };
}
