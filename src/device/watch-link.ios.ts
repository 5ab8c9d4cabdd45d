import {
  getIsPaired,
  getIsWatchAppInstalled,
  updateApplicationContext,
  watchEvents,
} from "react-native-watch-connectivity";

import type { WatchLink } from "@/services/watch-link";

export const watchLink: WatchLink = {
  async getAvailability() {
    if (!(await getIsPaired())) return "notPaired";
    return (await getIsWatchAppInstalled()) ? "installed" : "notInstalled";
  },

  // An application context is a property list, which cannot hold null.
  showFlight: (flight) => updateApplicationContext(flight ? { flight } : {}),

  subscribe(listener) {
    const removals = [
      watchEvents.on("file-received", () => listener()),
      watchEvents.on("paired", () => listener()),
      watchEvents.on("installed", () => listener()),
      watchEvents.on("reachability", () => listener()),
    ];
    return () => removals.forEach((removeListener) => removeListener());
  },
};
