import { useCalendars, useLocales } from "expo-localization";
import { createContext } from "react";

import type { Units } from "@/core/settings/settings";

interface DeviceLocale {
  units: Units;
  uses24HourClock: boolean;
}

/** Shared, because each expo-localization hook makes a native call and adds a native listener. */
export const DeviceLocaleContext = createContext<DeviceLocale>({
  units: "km",
  uses24HourClock: true,
});

export function useDeviceLocale(): DeviceLocale {
  const [{ measurementSystem }] = useLocales();
  const [{ uses24hourClock }] = useCalendars();
  const usesMiles = measurementSystem === "us" || measurementSystem === "uk";
  return { units: usesMiles ? "mi" : "km", uses24HourClock: uses24hourClock ?? true };
}
