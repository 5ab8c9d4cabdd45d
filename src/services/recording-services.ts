import type { LocationProvider } from "./location-provider";
import type { WatchLink } from "./watch-link";

export interface RecordingServices {
  locationProvider: LocationProvider;
  watchLink: WatchLink;
}
