import type { WatchLink } from "@/services/watch-link";

/** Android has no watch app. Metro takes watch-link.ios.ts on iOS. */
export const watchLink: WatchLink = {
  getAvailability: async () => "notPaired",
  showFlight: () => {},
  subscribe: () => () => {},
};
